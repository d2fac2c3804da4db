import type { GroupDraft, SortMode } from './models';

export type WinningDirection = 'highest' | 'lowest';

interface SortableCounter {
  score: number;
  position: number;
}

/** Orders by score for desc and asc, then by position. Returns a new array. */
export function sortCounters<Item extends SortableCounter>(
  counters: readonly Item[],
  sortMode: SortMode,
): Item[] {
  const scoreWeight = { manual: 0, desc: -1, asc: 1 }[sortMode];
  return [...counters].sort(
    (first, second) =>
      scoreWeight * (first.score - second.score) ||
      first.position - second.position,
  );
}

export function getWinningDirection({
  winnerRule,
  sortMode,
}: Pick<GroupDraft, 'winnerRule' | 'sortMode'>): WinningDirection {
  if (winnerRule !== 'sortOrder') return winnerRule;
  return sortMode === 'asc' ? 'lowest' : 'highest';
}

/** Orders best first. Tied scores share a rank and the next rank skips: 1, 2, 2, 4. */
export function rankCounters<Item extends SortableCounter>(
  counters: readonly Item[],
  direction: WinningDirection,
): (Item & { rank: number })[] {
  const sortMode = direction === 'highest' ? 'desc' : 'asc';
  const sortedCounters = sortCounters(counters, sortMode);
  let rank = 0;
  return sortedCounters.map((counter, index) => {
    if (counter.score !== sortedCounters[index - 1]?.score) rank = index + 1;
    return { ...counter, rank };
  });
}

/** Returns the best score, or null when nobody leads because all scores are equal. */
export function getLeadingScore(
  scores: readonly number[],
  direction: WinningDirection,
): number | null {
  const highestScore = Math.max(...scores);
  const lowestScore = Math.min(...scores);
  if (scores.length === 0 || highestScore === lowestScore) return null;
  return direction === 'highest' ? highestScore : lowestScore;
}
