import { useAppNavigation } from '@fivebar/shared-navigation';
import { useActions, useAppState, useBoard } from '@fivebar/shared-store';
import { ConfirmDialog, formatInlineScore } from '@fivebar/shared-ui';
import { useEffect, useEffectEvent } from 'react';

interface ResetAllDialogProps {
  isRequested: boolean;
  onRequestHandled: () => void;
}

/** Runs a requested Reset all. It asks first if confirmations are on and there are counters. */
export function ResetAllDialog({
  isRequested,
  onRequestHandled,
}: ResetAllDialogProps) {
  const navigation = useAppNavigation();
  const { resetAllCounters } = useActions();
  const initialScore = useBoard(({ group }) => group.initialScore);
  const hasCounters = useBoard(({ counters }) => counters.length > 0);
  const confirmsResets = useAppState(({ settings }) => settings.confirmResets);
  const needsConfirmation = confirmsResets && hasCounters;

  const resetAll = () =>
    resetAllCounters((resultId) => {
      // The toast may be showing on a sheet, above which iOS would present the result as a modal.
      navigation.popTo('GroupBoard');
      navigation.navigate('ResultDetail', { resultId });
    });
  const resetWithoutDialog = useEffectEvent(() => {
    onRequestHandled();
    resetAll();
  });
  useEffect(() => {
    if (isRequested && !needsConfirmation) resetWithoutDialog();
  }, [isRequested, needsConfirmation]);

  const scoreText = formatInlineScore(initialScore);
  return (
    <ConfirmDialog
      isOpen={isRequested && needsConfirmation}
      icon="flag-checkered"
      title="Reset all"
      message={`Save scores to history and reset to ${scoreText}?`}
      confirmLabel="Save & reset"
      onConfirm={resetAll}
      onClose={onRequestHandled}
    />
  );
}
