import type { Database, SqlRow, SqlValue } from '@fivebar/shared-services';
import type { BindParams, SqlJsStatic } from 'sql.js';
import {
  assertSupportedSql,
  toBoundValue,
  toSqlValue,
} from './nitroSqliteRules';

export interface SqlJsDatabase extends Database {
  /** Returns the database file. Throws inside a write transaction. */
  exportBytes(): Uint8Array;
}

/** Creates an in-memory database, empty or from `bytes`, that follows nitro-sqlite's rules. */
export function createSqlJsDatabase(
  sqlJs: SqlJsStatic,
  bytes?: Uint8Array,
): SqlJsDatabase {
  // sql.js writes into the array that it is given.
  const database = new sqlJs.Database(bytes && Uint8Array.from(bytes));

  function executeSql(
    sql: string,
    parameters: readonly SqlValue[] = [],
  ): SqlRow[] {
    const boundValues = parameters.map(toBoundValue);
    const statement = database.prepare(sql);
    try {
      assertSupportedSql(sql, statement);
      // @types/sql.js omits bigint, which sql.js accepts.
      statement.bind(boundValues as BindParams);
      const rows: SqlRow[] = [];
      while (statement.step()) {
        const row: SqlRow = {};
        for (const [column, value] of Object.entries(statement.getAsObject())) {
          row[column] = toSqlValue(value);
        }
        rows.push(row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    openConnection() {
      // A reopened connection has no open transaction and no foreign key enforcement. The
      // savepoint makes ROLLBACK valid when no transaction is open.
      database.run('SAVEPOINT reopen; ROLLBACK; PRAGMA foreign_keys = OFF');
      return { executeSql };
    },
    exportBytes: () => database.export(),
  };
}
