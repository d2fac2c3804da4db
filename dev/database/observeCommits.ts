import type { Database, SqlValue } from '@fivebar/shared-services';

/** The statements of one committed transaction, with the pragma that their effect depends on. */
export interface Commit {
  foreignKeys: number;
  statements: { sql: string; parameters: readonly SqlValue[] }[];
}

const WRITE_STATEMENT =
  /^\s*(INSERT|REPLACE|UPDATE|DELETE|CREATE|ALTER|DROP|PRAGMA\s+user_version\s*=|WITH\b[^]*\b(INSERT|UPDATE|DELETE)\b)/i;
const TRANSACTION_STATEMENT = /^\s*(BEGIN|COMMIT|END|ROLLBACK|SAVEPOINT)\b/i;

/** Wraps `database` so that `onCommit` runs, synchronously, after each commit that wrote. */
export function observeCommits(
  database: Database,
  onCommit: (commit: Commit) => void,
): Database {
  return {
    openConnection() {
      const connection = database.openConnection();
      let isInTransaction = false;
      let statements: Commit['statements'] = [];

      return {
        executeSql(sql, parameters = []) {
          const keyword = TRANSACTION_STATEMENT.exec(sql)?.[1]?.toUpperCase();
          if (keyword === 'SAVEPOINT') {
            throw new Error(
              `The preview cannot persist savepoints: sql=${sql}`,
            );
          }
          if (keyword === 'ROLLBACK') {
            isInTransaction = false;
            statements = [];
          }
          const rows = connection.executeSql(sql, parameters);
          if (keyword) {
            isInTransaction = keyword === 'BEGIN';
          } else if (WRITE_STATEMENT.test(sql)) {
            statements.push({ sql, parameters });
          }
          if (!isInTransaction && statements.length > 0) {
            const [pragma] = connection.executeSql('PRAGMA foreign_keys');
            onCommit({
              foreignKeys: Number(pragma?.foreign_keys),
              statements: statements.splice(0),
            });
          }
          return rows;
        },
      };
    },
  };
}

export function replayCommit(
  database: Database,
  { foreignKeys, statements }: Commit,
): void {
  const connection = database.openConnection();
  connection.executeSql(`PRAGMA foreign_keys = ${foreignKeys}`);
  connection.executeSql('BEGIN');
  for (const { sql, parameters } of statements) {
    connection.executeSql(sql, parameters);
  }
  connection.executeSql('COMMIT');
}
