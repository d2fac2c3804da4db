import { formatScore, type ResultEntry } from '@fivebar/shared-domain';
import type { CounterIdentity, RoundsColumn } from '@fivebar/shared-ui';

export function getCounterIdentity({
  counterName,
  colorHex,
  emoji,
}: ResultEntry): CounterIdentity {
  return { name: counterName, colorHex, emoji };
}

/** Returns the columns in board position order, or none for a result saved without rounds. */
export function getRoundsColumns(
  entries: readonly ResultEntry[],
): RoundsColumn[] {
  return [...entries]
    .sort((first, second) => first.position - second.position)
    .flatMap(({ counterName, roundScores, ...entry }) =>
      roundScores ? [{ ...entry, name: counterName, roundScores }] : [],
    );
}

const MAX_FULL_SIZE_SCORE_LENGTH = 4;
const LONG_SCORE_SCALE = 0.7;

/** Reduces fontSize for a long score, which leaves room for the name beside it. */
export function getScoreFontSize(score: number, fontSize: number): number {
  const isLong = formatScore(score).length > MAX_FULL_SIZE_SCORE_LENGTH;
  return isLong ? Math.round(fontSize * LONG_SCORE_SCALE) : fontSize;
}
