import type { GroupRecords } from '@fivebar/shared-domain';
import type { SqlConnection } from '@fivebar/shared-services';
import { insertCounters, selectCounters } from './tables/counters';
import { insertGroups, selectGroups } from './tables/groups';
import { insertResults, selectGroupResults } from './tables/results';
import {
  insertScoreChanges,
  selectGroupScoreChanges,
} from './tables/scoreChanges';

/** Returns every group with its records, in creation order. */
export function selectAllGroupRecords(
  connection: SqlConnection,
): GroupRecords[] {
  return selectGroups(connection).map((group) => ({
    group,
    counters: selectCounters(connection, group.id),
    scoreChanges: selectGroupScoreChanges(connection, group.id),
    results: selectGroupResults(connection, group.id),
  }));
}

export function insertGroupRecords(
  connection: SqlConnection,
  { group, counters, scoreChanges, results }: GroupRecords,
): void {
  insertGroups(connection, [group]);
  insertCounters(connection, counters);
  insertScoreChanges(connection, scoreChanges);
  insertResults(connection, results);
}
