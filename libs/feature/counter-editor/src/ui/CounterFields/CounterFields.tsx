import { MAX_COUNTER_NAME_LENGTH } from '@fivebar/shared-domain';
import {
  FieldError,
  Icon,
  TextField,
  Typography,
  useIsEmojiVisible,
} from '@fivebar/shared-ui';
import { useWindowDimensions, View } from 'react-native';
import type { CounterForm } from '../../hooks/useCounterForm';
import { sizes, spacing } from '@fivebar/shared-theme';
import { styles } from './CounterFields.styles';

const EMOJI_FIELD_WIDTH = 68;
const MAX_EMOJI_FIELD_SCALE = 1.25;

interface CounterFieldsProps {
  form: CounterForm;
  shouldFocusName: boolean;
  onSubmit: () => void;
}

export function CounterFields({
  form,
  shouldFocusName,
  onSubmit,
}: CounterFieldsProps) {
  const { draft, nameFieldRef, nameError, emojiError } = form;
  const isEmojiVisible = useIsEmojiVisible();
  const { fontScale } = useWindowDimensions();
  const emojiFieldScale = Math.min(fontScale, MAX_EMOJI_FIELD_SCALE);
  const emojiFieldWidth = EMOJI_FIELD_WIDTH * emojiFieldScale;

  return (
    <View>
      <View style={styles.row}>
        <View style={{ width: emojiFieldWidth }}>
          <TextField
            label="Emoji"
            value={draft.emoji ?? ''}
            error={emojiError}
            isErrorTextHidden
            isCentered
            caretHidden={draft.emoji === null}
            autoCorrect={false}
            autoComplete="off"
            onChangeText={form.changeEmojiText}
          />
          {draft.emoji === null && (
            <View
              style={[
                styles.emojiPlaceholder,
                { minHeight: sizes.control * emojiFieldScale },
              ]}
            >
              <Icon name="emoticon-outline" tone="muted" />
            </View>
          )}
        </View>
        <TextField
          ref={nameFieldRef}
          label="Name"
          accessibilityLabel="Counter name"
          placeholder="Player or team"
          value={draft.name}
          lengthLimit={MAX_COUNTER_NAME_LENGTH}
          error={nameError}
          isErrorTextHidden
          autoFocus={shouldFocusName}
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="done"
          submitBehavior="submit"
          onChangeText={(name) => form.updateDraft({ name })}
          onSubmitEditing={onSubmit}
          style={styles.nameField}
        />
      </View>
      <FieldError message={emojiError} />
      <View style={{ paddingStart: emojiFieldWidth + spacing.sm }}>
        <FieldError message={nameError} />
      </View>
      {draft.emoji !== null && !isEmojiVisible && (
        <Typography variant="caption" tone="muted" style={styles.note}>
          Emoji are hidden. Show them in Settings.
        </Typography>
      )}
    </View>
  );
}
