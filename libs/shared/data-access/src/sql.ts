import type { SqlConnection, SqlValue } from '@fivebar/shared-services';

// Keeps a statement below SQLite's limit of 32,766 parameters.
const INSERT_BATCH_ROW_COUNT = 500;

/** Columns carry the names of the record's fields; STRICT tables and CHECKs guarantee their types. */
export function selectRows<Row>(
  connection: SqlConnection,
  sql: string,
  parameters?: readonly SqlValue[],
): Row[] {
  return connection.executeSql(sql, parameters) as Row[];
}

interface InsertOptions<Column extends string> {
  table: string;
  columns: readonly Column[];
  rows: readonly Record<NoInfer<Column>, SqlValue | boolean>[];
  /** Columns to overwrite when a row with the same id exists. Without them, a conflict throws. */
  updateColumns?: readonly NoInfer<Column>[];
}

export function insertRows<Column extends string>(
  connection: SqlConnection,
  { table, columns, rows, updateColumns }: InsertOptions<Column>,
): void {
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  const assignments = updateColumns?.map(
    (name) => `${name} = excluded.${name}`,
  );
  const conflictClause = assignments
    ? `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`
    : '';

  for (let index = 0; index < rows.length; index += INSERT_BATCH_ROW_COUNT) {
    const batch = rows.slice(index, index + INSERT_BATCH_ROW_COUNT);
    connection.executeSql(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${batch.map(() => rowPlaceholders).join(', ')} ${conflictClause}`,
      batch.flatMap((row) => columns.map((name) => toSqlValue(row[name]))),
    );
  }
}

function toSqlValue(value: SqlValue | boolean): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value;
}
