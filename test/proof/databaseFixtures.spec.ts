import { SCHEMA_VERSION } from '@fivebar/shared-data-access';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createFakeServices } from '../fakes';
import { createTestStore } from '../support';
import { readAllData } from './readAllData';

const VERSIONS = Array.from(
  { length: SCHEMA_VERSION },
  (_, index) => index + 1,
);

const readFixture = (fileName) =>
  readFileSync(join(__dirname, '../fixtures', fileName));

const readSchema = ({ services }) =>
  services.database.executeSql(
    'SELECT name, sql FROM sqlite_schema ORDER BY name',
  );

describe.each(VERSIONS)('a database written by version %i', (version) => {
  function openFixture() {
    const databaseBytes = new Uint8Array(
      readFixture(`database-v${version}.sqlite`),
    );
    return createTestStore(createFakeServices({ databaseBytes }));
  }

  test('opens with all of its data', async () => {
    const expectedData = JSON.parse(
      readFixture(`database-v${version}.expected.json`),
    );
    expect(readAllData(await openFixture())).toMatchObject(expectedData);
  });

  // Fails when a released migration is edited.
  test('migrates to the schema of a fresh install', async () => {
    expect(readSchema(await openFixture())).toEqual(
      readSchema(await createTestStore()),
    );
  });
});
