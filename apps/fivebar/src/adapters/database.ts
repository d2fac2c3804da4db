import type { Database, SqlRow } from '@fivebar/shared-services';
import {
  NitroSQLite,
  open,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';

// The Android backup rules in res/xml/ list this file by name.
const DATABASE_NAME = 'fivebar.db';

declare global {
  // Fast Refresh re-evaluates this module but not nitro-sqlite, which rejects a second open.
  var fivebarConnection: NitroSQLiteConnection | undefined;
}

function openDatabase(): NitroSQLiteConnection {
  try {
    return open({ name: DATABASE_NAME });
  } catch (error) {
    if (!(error instanceof Error && error.message.includes('already open'))) {
      throw error;
    }
    // The native connection outlives a JavaScript reload.
    NitroSQLite.native.close(DATABASE_NAME);
    return open({ name: DATABASE_NAME });
  }
}

export const database: Database = {
  openConnection() {
    globalThis.fivebarConnection ??= openDatabase();
    const connection = globalThis.fivebarConnection;
    return {
      executeSql: (sql, parameters = []) =>
        connection.execute<SqlRow>(sql, [...parameters]).rows._array,
    };
  },
};
