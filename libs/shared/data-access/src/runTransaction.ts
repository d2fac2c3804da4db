import type { SqlConnection } from '@fivebar/shared-services';

/** Commits everything that runStatements writes, or nothing if it or COMMIT throws. */
export function runTransaction<Value>(
  connection: SqlConnection,
  runStatements: () => Value,
): Value {
  try {
    connection.executeSql('BEGIN IMMEDIATE');
    const value = runStatements();
    connection.executeSql('COMMIT');
    return value;
  } catch (error) {
    try {
      connection.executeSql('ROLLBACK');
    } catch {
      // No transaction is open: BEGIN failed, or SQLite rolled back by itself, as on SQLITE_FULL.
    }
    throw error;
  }
}
