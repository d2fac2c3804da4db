import { createFakeServices } from '@fivebar/test/fakes';
import { readStoredTables } from '@fivebar/test/support';
import { SCHEMA_VERSION } from './migrations';
import { MigrationError, openDatabase } from './openDatabase';

const openWithServices = ({ database, randomSource }) =>
  openDatabase(database, randomSource);

test('sets user_version to the schema version', () => {
  const connection = openWithServices(createFakeServices());
  expect(connection.executeSql('PRAGMA user_version')).toEqual([
    { user_version: SCHEMA_VERSION },
  ]);
});

test.each([
  'PRAGMA foreign_keys = ON',
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = FULL',
])('runs %s on every open', (sql) => {
  const services = createFakeServices();
  openWithServices(services);
  const statements = services.database.recordStatements();
  openWithServices(services);
  expect(statements).toContainEqual({ sql, parameters: [] });
});

test('rolls a failed migration back whole', () => {
  const services = createFakeServices();
  services.database.failStatements(/CREATE TABLE settings/);
  expect(() => openWithServices(services)).toThrow(MigrationError);
  expect(readStoredTables(services)).toEqual({});
});

test('seeds on the next open when seeding failed', () => {
  const services = createFakeServices();
  const stopFailing = services.database.failStatements(/INTO palette_colors/);
  expect(() => openWithServices(services)).toThrow('disk is full');
  stopFailing();
  openWithServices(services);
  expect(readStoredTables(services).palette_colors).toHaveLength(28);
});

test('writes nothing to a file that is not a database', () => {
  const databaseBytes = new Uint8Array(4096).fill(7);
  const services = createFakeServices({ databaseBytes });
  const statements = services.database.recordStatements();
  expect(() => openWithServices(services)).toThrow('not a database');
  expect(statements.map(({ sql }) => sql)).toEqual(['PRAGMA user_version']);
});
