import { formatCount } from '@fivebar/shared-domain';
import type { ScreenProps } from '@fivebar/shared-navigation';
import { useActions } from '@fivebar/shared-store';
import {
  announceMessage,
  AvatarStack,
  FieldError,
  PillButton,
  SheetContainer,
  TextField,
  Typography,
  useCloseRoute,
  useIsNarrowForText,
  useIsShortWindow,
  useSubmitHandler,
} from '@fivebar/shared-ui';
import { useState } from 'react';
import { View } from 'react-native';
import { useGroupColors } from '../../hooks/useGroupColors';
import {
  createDrafts,
  parseNameLines,
  validateNameLines,
} from '../../nameList';
import { styles } from './CounterListEditorSheet.styles';

const VISIBLE_AVATAR_COUNT = 2;
const VISIBLE_LINE_COUNT = 6;
const SHORT_WINDOW_VISIBLE_LINE_COUNT = 3;

export function CounterListEditorSheet({
  route,
}: ScreenProps<'CounterListEditor'>) {
  const actions = useActions();
  const closeRoute = useCloseRoute();
  const isShortWindow = useIsShortWindow();
  const isNarrowForText = useIsNarrowForText();
  const { palette, usedColors } = useGroupColors();
  const [text, setText] = useState(route.params?.firstName ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);

  const lines = parseNameLines(text);
  const hasNames = lines.length > 0;
  const countText = formatCount(lines.length, 'counter');
  const validation = validateNameLines(lines, usedColors.length);
  const error = hasNames || isSubmitted ? validation.error : null;
  const avatarNames = lines
    .slice(0, VISIBLE_AVATAR_COUNT)
    .map(({ name }) => name);

  const saveCounters = useSubmitHandler(() => {
    setIsSubmitted(true);
    if (!validation.isValid) return;
    if (
      actions.addCounters(createDrafts(validation.value, palette, usedColors))
    ) {
      announceMessage(`Added ${countText}`);
      closeRoute();
    }
  });

  // Pinned, so that the error stays above the keyboard while a long list scrolls.
  const summary = (
    <View style={isShortWindow && styles.headerSummary}>
      <FieldError message={error} />
      <View style={styles.summaryRow}>
        {hasNames && !isNarrowForText && (
          <AvatarStack
            counters={createDrafts(avatarNames, palette, usedColors)}
            totalCount={lines.length}
            maxVisibleCount={VISIBLE_AVATAR_COUNT}
            size={30}
          />
        )}
        <Typography
          variant="caption"
          weight="medium"
          maxFontSizeMultiplier={1.5}
          tone={hasNames ? 'default' : 'muted'}
          style={styles.count}
        >
          {hasNames ? countText : 'Type or paste a list.'}
        </Typography>
        <PillButton
          label="Save"
          onPress={saveCounters}
          style={styles.saveButton}
        />
      </View>
    </View>
  );

  return (
    <SheetContainer
      title="Add several"
      hasUnsavedChanges={hasNames}
      headerContent={isShortWindow && summary}
      footer={!isShortWindow && summary}
    >
      <TextField
        label="Names, one per line"
        accessibilityLabel="Counter names"
        placeholder={'Red team\nBlue team\nGreen team'}
        multiline
        numberOfLines={
          isShortWindow ? SHORT_WINDOW_VISIBLE_LINE_COUNT : VISIBLE_LINE_COUNT
        }
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        value={text}
        error={error}
        isErrorTextHidden
        onChangeText={setText}
      />
    </SheetContainer>
  );
}
