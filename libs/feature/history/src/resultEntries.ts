import type { ResultEntry } from '@fivebar/shared-domain';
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
