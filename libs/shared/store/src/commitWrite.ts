import { runTransaction } from '@fivebar/shared-data-access';
import type { AppState, StoreContext } from './state';
import { showToast } from './toast';

const WRITE_FAILURE_MESSAGE = "Couldn't save that. Your scores are unchanged.";

export function reportWriteFailure(
  context: StoreContext,
  error: unknown,
  onRetry?: () => void,
): void {
  context.services.logger.logError('Write failed', error);
  const actions = onRetry ? [{ label: 'Retry', onPress: onRetry }] : [];
  showToast(context, 'error', WRITE_FAILURE_MESSAGE, actions);
}

/**
 * Runs write in one transaction and applies the state that it returns only after COMMIT.
 * A commit dismisses the previous toast, so a toast's Undo or Retry never acts on newer data.
 *
 * On failure nothing changes and an error toast appears. It offers Retry if onRetry is given;
 * forms omit onRetry because they keep their draft and their own Save button.
 *
 * @returns whether the transaction committed.
 */
export function commitWrite(
  context: StoreContext,
  write: () => Partial<AppState>,
  onRetry?: () => void,
): boolean {
  let nextState: Partial<AppState>;
  try {
    nextState = runTransaction(context.connection, write);
  } catch (error) {
    reportWriteFailure(context, error, onRetry);
    return false;
  }
  context.state.setState(({ commitCount }) => ({
    commitCount: commitCount + 1,
    toast: null,
    ...nextState,
  }));
  return true;
}

/** commitWrite for a write with no follow-up in its caller, so that Retry can run it as is. */
export function commitRetryableWrite(
  context: StoreContext,
  write: () => Partial<AppState>,
): boolean {
  return commitWrite(context, write, () => {
    commitRetryableWrite(context, write);
  });
}
