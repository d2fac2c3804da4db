import type { Counter, CounterDraft } from '@fivebar/shared-domain';
import type { SqlConnection } from '@fivebar/shared-services';
import { insertRows, selectRows } from '../sql';

const RECENT_COUNTER_COUNT = 200;

const GAME_COLUMNS = ['score', 'initialScore', 'position'] as const;
const COLUMNS = [
  'id',
  'groupId',
  'name',
  'colorHex',
  'emoji',
  'createdAt',
  ...GAME_COLUMNS,
] as const;

/** Returns the group's counters in position order. */
export function selectCounters(
  connection: SqlConnection,
  groupId: string,
): Counter[] {
  return selectRows(
    connection,
    'SELECT * FROM counters WHERE groupId = ? ORDER BY position',
    [groupId],
  );
}

/** Returns the counters of all groups, each group's in position order. */
export function selectAllCounters(connection: SqlConnection): Counter[] {
  return selectRows(
    connection,
    'SELECT * FROM counters ORDER BY groupId, position',
  );
}

/** Returns recently added names that the group lacks, newest first, each with its latest emoji. */
export function selectRecentNames(
  connection: SqlConnection,
  groupId: string,
): Pick<CounterDraft, 'name' | 'emoji'>[] {
  // With a single max(), SQLite takes the bare columns from the row that holds the maximum.
  return selectRows(
    connection,
    `SELECT name, emoji FROM (
       SELECT name, emoji, position, max(createdAt) AS lastCreatedAt
       FROM (SELECT * FROM counters ORDER BY createdAt DESC LIMIT ?)
       WHERE name NOT IN (SELECT name FROM counters WHERE groupId = ?)
       GROUP BY name
     ) ORDER BY lastCreatedAt DESC, position`,
    [RECENT_COUNTER_COUNT, groupId],
  );
}

export function insertCounters(
  connection: SqlConnection,
  counters: readonly Counter[],
): void {
  insertRows(connection, {
    table: 'counters',
    columns: COLUMNS,
    rows: counters,
  });
}

/** Inserts missing counters and overwrites score, initialScore and position of existing ones. */
export function upsertCounters(
  connection: SqlConnection,
  counters: readonly Counter[],
): void {
  insertRows(connection, {
    table: 'counters',
    columns: COLUMNS,
    rows: counters,
    updateColumns: GAME_COLUMNS,
  });
}

export function updateCounterDetails(
  connection: SqlConnection,
  counterId: string,
  { name, colorHex, emoji }: CounterDraft,
): void {
  connection.executeSql(
    'UPDATE counters SET name = ?, colorHex = ?, emoji = ? WHERE id = ?',
    [name, colorHex, emoji, counterId],
  );
}

export function updateCounterScore(
  connection: SqlConnection,
  counterId: string,
  score: number,
): void {
  connection.executeSql('UPDATE counters SET score = ? WHERE id = ?', [
    score,
    counterId,
  ]);
}

/** Sets both score and initialScore, so the group must have no score changes. */
export function resetCounterScores(
  connection: SqlConnection,
  groupId: string,
  initialScore: number,
): void {
  connection.executeSql(
    'UPDATE counters SET score = ?, initialScore = ? WHERE groupId = ?',
    [initialScore, initialScore, groupId],
  );
}

/** Cascades to the counter's score changes, and closes the gap in the group's positions. */
export function deleteCounter(
  connection: SqlConnection,
  { id, groupId, position }: Pick<Counter, 'id' | 'groupId' | 'position'>,
): void {
  connection.executeSql('DELETE FROM counters WHERE id = ?', [id]);
  connection.executeSql(
    'UPDATE counters SET position = position - 1 WHERE groupId = ? AND position > ?',
    [groupId, position],
  );
}
