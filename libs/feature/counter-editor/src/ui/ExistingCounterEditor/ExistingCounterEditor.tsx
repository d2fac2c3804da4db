import {
  requireCounter,
  useActions,
  useAppState,
  useBoard,
  type BoardCounter,
} from '@fivebar/shared-store';
import {
  ConfirmDialog,
  formatInlineScore,
  PillButton,
  useCloseRoute,
  useSubmitHandler,
} from '@fivebar/shared-ui';
import { useState } from 'react';
import { View } from 'react-native';
import { useCounterForm } from '../../hooks/useCounterForm';
import { CounterFormSheet } from '../CounterFormSheet/CounterFormSheet';
import { styles } from './ExistingCounterEditor.styles';

export function ExistingCounterEditor({ counter }: { counter: BoardCounter }) {
  const { id, name, emoji, colorHex } = counter;
  const actions = useActions();
  const closeRoute = useCloseRoute();
  const form = useCounterForm({ name, emoji, colorHex });
  const initialScore = useBoard(({ group }) => group.initialScore);
  const score = useBoard((board) => requireCounter(board, id).score);
  const confirmResets = useAppState(({ settings }) => settings.confirmResets);
  const [isResetDialogOpen, setIsResetDialogOpen] = useState(false);

  const saveCounter = useSubmitHandler(() => {
    const draft = form.submitDraft();
    if (draft && actions.updateCounter(id, draft)) closeRoute();
  });
  // With unsaved changes the sheet stays open, and its preview shows the reset score.
  const resetCounter = useSubmitHandler(() => {
    if (actions.resetCounter(id) && !form.hasUnsavedChanges) closeRoute();
  });
  const deleteCounter = useSubmitHandler(() => actions.deleteCounter(id));

  return (
    <CounterFormSheet
      title="Edit counter"
      form={form}
      score={score}
      onSubmit={saveCounter}
      saveButtons={
        <PillButton
          label="Save"
          onPress={saveCounter}
          style={styles.saveButton}
        />
      }
    >
      <View style={styles.secondaryButtons}>
        <PillButton
          label="Reset counter"
          variant="text"
          icon="restore"
          onPress={
            confirmResets ? () => setIsResetDialogOpen(true) : resetCounter
          }
        />
        <PillButton
          label="Delete"
          variant="dangerText"
          icon="trash-can-outline"
          onPress={deleteCounter}
        />
      </View>
      <ConfirmDialog
        isOpen={isResetDialogOpen}
        icon="restore"
        title="Reset counter"
        message={`Reset ${name} to ${formatInlineScore(initialScore)}?`}
        confirmLabel="Reset"
        onConfirm={resetCounter}
        onClose={() => setIsResetDialogOpen(false)}
      />
    </CounterFormSheet>
  );
}
