export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /** Runs exactly one statement synchronously and returns its rows. Throws on an SQLite error. */
  executeSql(sql: string, parameters?: readonly SqlValue[]): SqlRow[];
}

export interface Database {
  /** Opens the database file, creating it if absent. May be called again after a failure. */
  openConnection(): SqlConnection;
}
