import { formatCount } from '@fivebar/shared-domain';
import { useAppNavigation } from '@fivebar/shared-navigation';
import { useBoard } from '@fivebar/shared-store';
import {
  FieldError,
  Icon,
  PillButton,
  Typography,
  useSubmitHandler,
} from '@fivebar/shared-ui';
import { Keyboard, View } from 'react-native';
import { useNewCounter } from '../../hooks/useNewCounter';
import { CounterFormSheet } from '../CounterFormSheet/CounterFormSheet';
import { RecentNames } from '../RecentNames/RecentNames';
import { styles } from './NewCounterEditor.styles';

export function NewCounterEditor() {
  const navigation = useAppNavigation();
  const initialScore = useBoard(({ group }) => group.initialScore);
  const editor = useNewCounter();
  const { form, capacityError, lastAddedName, counterCount } = editor;

  const openListEditor = useSubmitHandler(() => {
    // A KeyboardAvoidingView does not notice a keyboard that was open before it mounted.
    Keyboard.dismiss();
    navigation.replace('CounterListEditor', { firstName: form.draft.name });
  });

  return (
    <CounterFormSheet
      title="Add counter"
      form={form}
      score={initialScore}
      shouldFocusName
      onSubmit={editor.saveAndClose}
      saveButtons={
        <>
          <PillButton
            label="Save & add another"
            variant="secondary"
            onPress={editor.saveAndAddAnother}
            style={styles.addAnotherButton}
          />
          <PillButton
            label="Save"
            onPress={editor.saveAndClose}
            style={styles.saveButton}
          />
        </>
      }
      nameAccessory={
        <>
          <FieldError message={capacityError} />
          {lastAddedName !== undefined && (
            <View style={styles.confirmation}>
              <Icon name="check-circle" size={20} tone="accent" />
              <Typography
                variant="caption"
                weight="medium"
                numberOfLines={1}
                style={styles.addedName}
              >
                Added {lastAddedName}
              </Typography>
              <Typography variant="caption" tone="muted">
                {formatCount(counterCount, 'counter')}
              </Typography>
            </View>
          )}
          <RecentNames onSelect={form.updateDraft} />
        </>
      }
    >
      <PillButton
        label="Add several"
        variant="text"
        icon="playlist-plus"
        onPress={openListEditor}
      />
    </CounterFormSheet>
  );
}
