import type { Standing, WinningDirection } from '@fivebar/shared-domain';
import type { SqlConnection } from '@fivebar/shared-services';
import { selectRows } from '../sql';

/** Returns one row per counter name, ordered by most wins, then by best average. */
export function selectStandings(
  connection: SqlConnection,
  groupId: string,
  direction: WinningDirection,
): Standing[] {
  const sign = direction === 'highest' ? 1 : -1;
  // count(DISTINCT) counts a game once when two of its entries share a name.
  // With a single max(), SQLite takes the bare columns from the row that holds the maximum.
  return selectRows(
    connection,
    `WITH entries AS (
       SELECT counterName AS name, colorHex, emoji, score, rank, savedAt,
              results.rowid AS resultKey
       FROM results JOIN result_entries ON resultId = results.id
       WHERE groupId = ?
     ), totals AS (
       SELECT name,
              count(DISTINCT resultKey) FILTER (WHERE rank = 1) AS winCount,
              count(DISTINCT resultKey) AS gameCount,
              avg(score) AS averageScore,
              iif(? > 0, max(score), min(score)) AS bestScore
       FROM entries GROUP BY name
     ), latest AS (
       SELECT name, colorHex, emoji, max(savedAt) FROM entries GROUP BY name
     )
     SELECT totals.*, colorHex, emoji FROM totals JOIN latest USING (name)
     ORDER BY winCount DESC, ? * averageScore DESC, name`,
    [groupId, sign, sign],
  );
}
