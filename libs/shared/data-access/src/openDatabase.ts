import {
  DEFAULT_PALETTES,
  DEFAULT_QUICK_VALUES,
  DEFAULT_SETTINGS,
  PALETTE_IDS,
} from '@fivebar/shared-domain';
import type {
  Database,
  RandomSource,
  SqlConnection,
} from '@fivebar/shared-services';
import { MIGRATIONS, SCHEMA_VERSION } from './migrations';
import { runTransaction } from './runTransaction';
import { replacePalette } from './tables/paletteColors';
import { replaceQuickValues } from './tables/quickValues';
import { upsertSettings } from './tables/settings';

export class NewerSchemaError extends Error {}

export class MigrationError extends Error {}

/** Opens, migrates and, on first launch, seeds the database. It never deletes or recreates it. */
export function openDatabase(
  database: Database,
  randomSource: RandomSource,
): SqlConnection {
  const connection = database.openConnection();
  const [versionRow] = connection.executeSql('PRAGMA user_version');
  const storedVersion = Number(versionRow?.user_version);
  if (storedVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(
      `Schema is newer than the app: storedVersion=${storedVersion}, SCHEMA_VERSION=${SCHEMA_VERSION}`,
    );
  }

  connection.executeSql('PRAGMA foreign_keys = ON');
  connection.executeSql('PRAGMA journal_mode = WAL');
  // WAL lowers the default to NORMAL, under which a power cut can lose the last commits.
  connection.executeSql('PRAGMA synchronous = FULL');

  MIGRATIONS.slice(storedVersion).forEach((statements, index) => {
    applyMigration(connection, statements, storedVersion + index + 1);
  });
  if (connection.executeSql('SELECT id FROM settings').length === 0) {
    seedDefaults(connection, randomSource);
  }
  return connection;
}

function applyMigration(
  connection: SqlConnection,
  statements: readonly string[],
  version: number,
): void {
  try {
    runTransaction(connection, () => {
      statements.forEach((statement) => connection.executeSql(statement));
      connection.executeSql(`PRAGMA user_version = ${version}`);
    });
  } catch (cause) {
    throw new MigrationError(`Migration failed: version=${version}`, { cause });
  }
}

function seedDefaults(
  connection: SqlConnection,
  randomSource: RandomSource,
): void {
  runTransaction(connection, () => {
    upsertSettings(connection, DEFAULT_SETTINGS);
    replaceQuickValues(connection, randomSource, DEFAULT_QUICK_VALUES);
    for (const paletteId of PALETTE_IDS) {
      const colors = DEFAULT_PALETTES[paletteId];
      replacePalette(connection, randomSource, paletteId, colors);
    }
  });
}
