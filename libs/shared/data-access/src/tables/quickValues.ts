import type { RandomSource, SqlConnection } from '@fivebar/shared-services';
import { insertRows, selectRows } from '../sql';

export function selectQuickValues(connection: SqlConnection): number[] {
  return selectRows<{ value: number }>(
    connection,
    'SELECT value FROM quick_values ORDER BY position',
  ).map(({ value }) => value);
}

export function replaceQuickValues(
  connection: SqlConnection,
  randomSource: RandomSource,
  values: readonly number[],
): void {
  connection.executeSql('DELETE FROM quick_values');
  insertRows(connection, {
    table: 'quick_values',
    columns: ['id', 'value', 'position'],
    rows: values.map((value, position) => ({
      id: randomSource.createUuid(),
      value,
      position,
    })),
  });
}
