import type { Group } from '@fivebar/shared-domain';
import type { SqlConnection } from '@fivebar/shared-services';
import { insertRows, selectRows } from '../sql';

type GroupRow = Omit<Group, 'tracksRounds'> & { tracksRounds: number };

const MUTABLE_COLUMNS = [
  'name',
  'sortMode',
  'winnerRule',
  'initialScore',
  'targetScore',
  'tracksRounds',
  'currentRound',
  'updatedAt',
] as const;
const COLUMNS = ['id', 'createdAt', ...MUTABLE_COLUMNS] as const;

function toGroup(row: GroupRow): Group {
  return { ...row, tracksRounds: row.tracksRounds === 1 };
}

/** Returns all groups in creation order. */
export function selectGroups(connection: SqlConnection): Group[] {
  return selectRows<GroupRow>(
    connection,
    'SELECT * FROM counter_groups ORDER BY createdAt, rowid',
  ).map(toGroup);
}

export function selectGroup(
  connection: SqlConnection,
  groupId: string,
): Group | null {
  const [row] = selectRows<GroupRow>(
    connection,
    'SELECT * FROM counter_groups WHERE id = ?',
    [groupId],
  );
  return row ? toGroup(row) : null;
}

export function insertGroups(
  connection: SqlConnection,
  groups: readonly Group[],
): void {
  insertRows(connection, {
    table: 'counter_groups',
    columns: COLUMNS,
    rows: groups,
  });
}

export function upsertGroup(connection: SqlConnection, group: Group): void {
  insertRows(connection, {
    table: 'counter_groups',
    columns: COLUMNS,
    rows: [group],
    updateColumns: MUTABLE_COLUMNS,
  });
}

export function updateGroupTimestamp(
  connection: SqlConnection,
  groupId: string,
  updatedAt: number,
): void {
  connection.executeSql(
    'UPDATE counter_groups SET updatedAt = ? WHERE id = ?',
    [updatedAt, groupId],
  );
}

/** Cascades to the group's counters, score changes and results. */
export function deleteGroup(connection: SqlConnection, groupId: string): void {
  connection.executeSql('DELETE FROM counter_groups WHERE id = ?', [groupId]);
}
