import {
  groupBy,
  type Result,
  type ResultEntry,
  type ResultWithEntries,
} from '@fivebar/shared-domain';
import type { SqlConnection, SqlValue } from '@fivebar/shared-services';
import { insertRows, selectRows } from '../sql';

type EntryRow = Omit<ResultEntry, 'roundScores'> & {
  /** A JSON array of integers. */
  roundScores: string | null;
};

const RESULT_COLUMNS = ['id', 'groupId', 'savedAt', 'sortModeAtSave'] as const;
const ENTRY_COLUMNS = [
  'id',
  'resultId',
  'counterName',
  'colorHex',
  'emoji',
  'score',
  'rank',
  'position',
  'initialScore',
  'roundScores',
] as const;

function toEntry(row: EntryRow): ResultEntry {
  const roundScores =
    row.roundScores === null ? null : (JSON.parse(row.roundScores) as number[]);
  return { ...row, roundScores };
}

function toEntryRow(entry: ResultEntry): EntryRow {
  const roundScores = entry.roundScores && JSON.stringify(entry.roundScores);
  return { ...entry, roundScores };
}

/** Runs resultSql, then one more query for those results' entries up to maxRank. */
function selectWithEntries(
  connection: SqlConnection,
  resultSql: string,
  parameters: readonly SqlValue[],
  maxRank = Number.MAX_SAFE_INTEGER,
): ResultWithEntries[] {
  const results = selectRows<Result>(connection, resultSql, parameters);
  const entries = selectRows<EntryRow>(
    connection,
    `SELECT * FROM result_entries
     WHERE resultId IN (SELECT id FROM (${resultSql})) AND rank <= ?
     ORDER BY resultId, rank, position`,
    [...parameters, maxRank],
  ).map(toEntry);
  const entriesByResultId = groupBy(entries, ({ resultId }) => resultId);
  return results.map((result) => ({
    ...result,
    entries: entriesByResultId.get(result.id) ?? [],
  }));
}

export function selectResult(
  connection: SqlConnection,
  resultId: string,
): ResultWithEntries | null {
  const [result] = selectWithEntries(
    connection,
    'SELECT * FROM results WHERE id = ?',
    [resultId],
  );
  return result ?? null;
}

/** Returns all of the group's results, oldest first. */
export function selectGroupResults(
  connection: SqlConnection,
  groupId: string,
): ResultWithEntries[] {
  return selectWithEntries(
    connection,
    'SELECT * FROM results WHERE groupId = ? ORDER BY savedAt, id',
    [groupId],
  );
}

export interface ResultSummary extends Result {
  winners: ResultEntry[];
}

/** Returns up to rowLimit results, newest first, starting after lastRow. */
export function selectResultPage(
  connection: SqlConnection,
  groupId: string,
  rowLimit: number,
  lastRow?: Result,
): ResultSummary[] {
  const winnerRank = 1;
  return selectWithEntries(
    connection,
    `SELECT * FROM results WHERE groupId = ? AND (savedAt, id) < (?, ?)
     ORDER BY savedAt DESC, id DESC LIMIT ?`,
    [
      groupId,
      lastRow?.savedAt ?? Number.MAX_SAFE_INTEGER,
      lastRow?.id ?? '',
      rowLimit,
    ],
    winnerRank,
  ).map(({ entries, ...result }) => ({ ...result, winners: entries }));
}

export function insertResults(
  connection: SqlConnection,
  results: readonly ResultWithEntries[],
): void {
  insertRows(connection, {
    table: 'results',
    columns: RESULT_COLUMNS,
    rows: results,
  });
  insertRows(connection, {
    table: 'result_entries',
    columns: ENTRY_COLUMNS,
    rows: results.flatMap(({ entries }) => entries.map(toEntryRow)),
  });
}

/** Cascades to the result's entries. */
export function deleteResult(
  connection: SqlConnection,
  resultId: string,
): void {
  connection.executeSql('DELETE FROM results WHERE id = ?', [resultId]);
}
