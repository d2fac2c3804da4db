import type { RoundScore } from '@fivebar/shared-data-access';
import { groupBy } from '@fivebar/shared-domain';

/** Gives each counter one score per round from 1 to roundCount, with 0 where it has no changes. */
export function addRoundScores<Item extends { id: string }>(
  counters: readonly Item[],
  storedScores: readonly RoundScore[],
  roundCount: number,
): (Item & { roundScores: number[] })[] {
  const scoresByCounterId = groupBy(storedScores, (row) => row.counterId);
  return counters.map((counter) => {
    const roundScores = new Array<number>(roundCount).fill(0);
    for (const { round, score } of scoresByCounterId.get(counter.id) ?? []) {
      roundScores[round - 1] = score;
    }
    return { ...counter, roundScores };
  });
}
