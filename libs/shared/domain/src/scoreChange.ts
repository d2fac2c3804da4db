import type { Group, ScoreChange } from './models';

export const TAP_MERGE_WINDOW_MS = 2000;

export function canMergeChanges(
  latestChange: ScoreChange,
  newChange: ScoreChange,
): boolean {
  // Negative when the device's clock was set back.
  const elapsedMs = newChange.changedAt - latestChange.changedAt;
  return (
    latestChange.kind === 'tap' &&
    newChange.kind === 'tap' &&
    latestChange.counterId === newChange.counterId &&
    latestChange.round === newChange.round &&
    elapsedMs >= 0 &&
    elapsedMs < TAP_MERGE_WINDOW_MS
  );
}

export type UndoStep =
  { kind: 'revertChange'; change: ScoreChange } | { kind: 'revertEmptyRound' };

/** Returns what Undo does next, or null at the start of the game. */
export function getUndoStep(
  { tracksRounds, currentRound }: Pick<Group, 'tracksRounds' | 'currentRound'>,
  latestChange: ScoreChange | null,
): UndoStep | null {
  const latestEntryRound = latestChange?.entryRound ?? 1;
  if (tracksRounds && currentRound > latestEntryRound) {
    return { kind: 'revertEmptyRound' };
  }
  return latestChange && { kind: 'revertChange', change: latestChange };
}
