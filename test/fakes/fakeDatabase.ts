import type { SqlValue } from '@fivebar/shared-services';
import { createSqlJsDatabase } from '../../dev/database/sqlJsDatabase';
import { getSqlJs } from './sqlJs';

interface SqlStatement {
  sql: string;
  parameters: readonly SqlValue[];
}

type Interceptor = (statement: SqlStatement) => void;

export function createFakeDatabase(bytes?: Uint8Array) {
  const database = createSqlJsDatabase(getSqlJs(), bytes);
  const connection = database.openConnection();
  const interceptors = new Set<Interceptor>();

  /** Calls `interceptor` before each statement of the app, until the returned function is called. */
  function interceptStatements(interceptor: Interceptor) {
    interceptors.add(interceptor);
    return () => {
      interceptors.delete(interceptor);
    };
  }

  return {
    openConnection() {
      const { executeSql } = database.openConnection();
      return {
        executeSql(sql: string, parameters: readonly SqlValue[] = []) {
          interceptors.forEach((interceptor) =>
            interceptor({ sql, parameters }),
          );
          return executeSql(sql, parameters);
        },
      };
    },
    /** Runs a test's own statement on the app's connection, bypassing the interceptors. */
    executeSql: connection.executeSql,
    exportBytes: database.exportBytes,
    interceptStatements,
    /** Returns an array that receives every later statement. */
    recordStatements() {
      const statements: SqlStatement[] = [];
      interceptStatements((statement) => statements.push(statement));
      return statements;
    },
    /** Makes statements that match `pattern` throw, until the returned function is called. */
    failStatements(pattern: RegExp) {
      return interceptStatements(({ sql }) => {
        if (pattern.test(sql)) {
          throw new Error('[SqlExecutionError] database or disk is full');
        }
      });
    },
  };
}
