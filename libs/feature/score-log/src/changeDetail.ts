import {
  formatNumber,
  formatTime,
  type ScoreChange,
} from '@fivebar/shared-domain';

/** "21:42", "21:42 · Round 3", "21:42 · Round 1 corrected" or "21:42 · Reset". */
export function formatChangeDetail(
  { changedAt, kind, round, entryRound }: ScoreChange,
  tracksRounds: boolean,
): string {
  const parts = [formatTime(changedAt)];
  if (tracksRounds) {
    const roundName = `Round ${formatNumber(round)}`;
    parts.push(round < entryRound ? `${roundName} corrected` : roundName);
  }
  if (kind === 'reset') parts.push('Reset');
  return parts.join(' · ');
}
