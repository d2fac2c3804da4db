import type { ScoreChange } from '@fivebar/shared-domain';
import type { SqlConnection } from '@fivebar/shared-services';
import { insertRows, selectRows } from '../sql';

const COLUMNS = [
  'groupId',
  'sequence',
  'counterId',
  'kind',
  'delta',
  'scoreAfter',
  'round',
  'entryRound',
  'changedAt',
] as const;

/** Returns up to rowLimit changes, newest first, starting after lastRow. */
export function selectScoreChangePage(
  connection: SqlConnection,
  groupId: string,
  rowLimit: number,
  lastRow?: ScoreChange,
): ScoreChange[] {
  return selectRows(
    connection,
    `SELECT * FROM score_changes WHERE groupId = ? AND sequence < ?
     ORDER BY sequence DESC LIMIT ?`,
    [groupId, lastRow?.sequence ?? Number.MAX_SAFE_INTEGER, rowLimit],
  );
}

export function selectLatestScoreChange(
  connection: SqlConnection,
  groupId: string,
): ScoreChange | null {
  return selectScoreChangePage(connection, groupId, 1)[0] ?? null;
}

/** Returns all of the group's changes, oldest first. */
export function selectGroupScoreChanges(
  connection: SqlConnection,
  groupId: string,
): ScoreChange[] {
  return selectRows(
    connection,
    'SELECT * FROM score_changes WHERE groupId = ? ORDER BY sequence',
    [groupId],
  );
}

export function selectCounterScoreChanges(
  connection: SqlConnection,
  counterId: string,
): ScoreChange[] {
  return selectRows(
    connection,
    'SELECT * FROM score_changes WHERE counterId = ?',
    [counterId],
  );
}

export interface RoundScore {
  counterId: string;
  round: number;
  score: number;
}

/** Returns the sum of deltas for each counter and round that has changes. */
export function selectRoundScores(
  connection: SqlConnection,
  groupId: string,
): RoundScore[] {
  return selectRows(
    connection,
    `SELECT counterId, round, sum(delta) AS score FROM score_changes
     WHERE groupId = ? GROUP BY counterId, round`,
    [groupId],
  );
}

export function selectCounterRoundScore(
  connection: SqlConnection,
  counterId: string,
  round: number,
): number {
  const [row] = selectRows<{ score: number | null }>(
    connection,
    'SELECT sum(delta) AS score FROM score_changes WHERE counterId = ? AND round = ?',
    [counterId, round],
  );
  return row?.score ?? 0;
}

export function insertScoreChanges(
  connection: SqlConnection,
  changes: readonly ScoreChange[],
): void {
  insertRows(connection, {
    table: 'score_changes',
    columns: COLUMNS,
    rows: changes,
  });
}

export function updateScoreChange(
  connection: SqlConnection,
  { groupId, sequence, delta, scoreAfter, changedAt }: ScoreChange,
): void {
  connection.executeSql(
    'UPDATE score_changes SET delta = ?, scoreAfter = ?, changedAt = ? WHERE groupId = ? AND sequence = ?',
    [delta, scoreAfter, changedAt, groupId, sequence],
  );
}

export function deleteScoreChange(
  connection: SqlConnection,
  { groupId, sequence }: ScoreChange,
): void {
  connection.executeSql(
    'DELETE FROM score_changes WHERE groupId = ? AND sequence = ?',
    [groupId, sequence],
  );
}

export function deleteGroupScoreChanges(
  connection: SqlConnection,
  groupId: string,
): void {
  connection.executeSql('DELETE FROM score_changes WHERE groupId = ?', [
    groupId,
  ]);
}
