import {
  selectCounters,
  selectGroup,
  selectLatestScoreChange,
} from '@fivebar/shared-data-access';
import {
  getLeadingScore,
  getWinningDirection,
  sortCounters,
  type Counter,
  type Group,
  type ScoreChange,
} from '@fivebar/shared-domain';
import type { SqlConnection } from '@fivebar/shared-services';

export type BoardGroup = Omit<Group, 'updatedAt'>;

export type BoardCounter = Omit<Counter, 'score'>;

/** group and counters omit what a tap changes, so they keep their identity across taps. */
export interface Board {
  group: BoardGroup;
  /** In position order. */
  counters: readonly BoardCounter[];
  /** Keyed by counter id. */
  scores: ReadonlyMap<string, number>;
  /** Null while all scores are equal. */
  leadingScore: number | null;
  latestChange: ScoreChange | null;
}

export function createBoard(fields: Omit<Board, 'leadingScore'>): Board {
  const direction = getWinningDirection(fields.group);
  const scores = Array.from(fields.scores.values());
  return { ...fields, leadingScore: getLeadingScore(scores, direction) };
}

export function loadBoard(
  connection: SqlConnection,
  groupId: string,
): Board | null {
  const storedGroup = selectGroup(connection, groupId);
  if (!storedGroup) return null;
  const { updatedAt: _updatedAt, ...group } = storedGroup;
  const counters = selectCounters(connection, groupId);
  return createBoard({
    group,
    counters: counters.map(({ score: _score, ...counter }) => counter),
    scores: new Map(counters.map(({ id, score }) => [id, score])),
    latestChange: selectLatestScoreChange(connection, groupId),
  });
}

export function requireBoard({ board }: { board: Board | null }): Board {
  if (!board) throw new Error('No group is open: board=null');
  return board;
}

export function requireCounter(board: Board, counterId: string): Counter {
  const counter = board.counters.find(({ id }) => id === counterId);
  if (!counter) throw new Error(`Counter not found: counterId=${counterId}`);
  return addScore(board, counter);
}

/** Returns the counters with their scores, in position order. */
export function getScoredCounters(board: Board): Counter[] {
  return board.counters.map((counter) => addScore(board, counter));
}

/** Returns the counter ids in the order of the group's sort mode. */
export function getSortedCounterIds(board: Board): string[] {
  const counters = getScoredCounters(board);
  return sortCounters(counters, board.group.sortMode).map(({ id }) => id);
}

function addScore(board: Board, counter: BoardCounter): Counter {
  const score = board.scores.get(counter.id);
  if (score === undefined) {
    throw new Error(`Score not found: counterId=${counter.id}`);
  }
  return { ...counter, score };
}
