import { SCHEMA_VERSION } from '@fivebar/shared-data-access';
import { createFakeServices } from '@fivebar/test/fakes';
import {
  createStoreWithGroup,
  createTestStore,
  flushPromises,
  launchFivebar,
  pressButton,
  readStoredTables,
} from '@fivebar/test/support';
import { screen } from '@testing-library/react-native';

test('hides the splash screen after startup', async () => {
  const { splashScreen } = await launchFivebar();
  expect(splashScreen.isVisible).toBe(false);
});

test('sets the stored theme before it hides the splash screen', async () => {
  const { actions, services } = await createTestStore();
  actions.updateSettings({ theme: 'dark' });
  const colorSchemes = [];
  jest
    .spyOn(services.splashScreen, 'hideSplash')
    .mockImplementation(async () => {
      colorSchemes.push(services.systemAppearance.colorScheme);
    });
  await launchFivebar(services);
  expect(colorSchemes).toEqual(['dark']);
});

// Each function causes a startup failure and returns a function that removes its cause.
function failToOpen({ database }) {
  const spy = jest.spyOn(database, 'openConnection').mockImplementation(() => {
    throw new Error('unable to open database file');
  });
  return () => spy.mockRestore();
}

function failMigration({ database }) {
  return database.failStatements(/CREATE TABLE results/);
}

function setNewerSchema({ database }) {
  database.executeSql(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  return () => database.executeSql('PRAGMA user_version = 0');
}

describe.each([
  ['the database cannot be opened', failToOpen, "Couldn't open your scores"],
  ['a migration fails', failMigration, "Couldn't finish the update"],
  [
    'the schema is newer than the app',
    setNewerSchema,
    'Fivebar needs an update',
  ],
])('when %s', (_description, causeFailure, expectedTitle) => {
  let services;
  let removeFailure;

  beforeEach(async () => {
    services = createFakeServices();
    services.database.openConnection();
    removeFailure = causeFailure(services);
    await launchFivebar(services);
  });

  test('explains the failure', () => {
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('hides the splash screen', () => {
    expect(services.splashScreen.isVisible).toBe(false);
  });

  test('starts the app on Try again', async () => {
    removeFailure();
    pressButton('Try again');
    await flushPromises();
    expect(screen.getByText('No groups yet')).toBeOnTheScreen();
  });
});

test('leaves the data of a newer schema unchanged', async () => {
  const { services } = await createStoreWithGroup({ counters: ['Ana'] });
  setNewerSchema(services);
  const expectedTables = readStoredTables(services);
  await launchFivebar(services);
  expect(readStoredTables(services)).toEqual(expectedTables);
});
