import { SCHEMA_VERSION } from '@fivebar/shared-data-access';
import { createFakeServices } from '@fivebar/test/fakes';
import {
  createStoreWithGroup,
  flushPromises,
  launchFivebar,
  pressButton,
  readStoredTables,
} from '@fivebar/test/support';
import { screen } from '@testing-library/react-native';

function createServicesThatFailToOpen() {
  const services = createFakeServices();
  jest.spyOn(services.database, 'openConnection').mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  return services;
}

test('hides the splash screen after startup', async () => {
  const { splashScreen } = await launchFivebar();
  expect(splashScreen.isVisible).toBe(false);
});

describe('when the database cannot be opened', () => {
  test('explains the failure', async () => {
    await launchFivebar(createServicesThatFailToOpen());
    expect(screen.getByText("Couldn't open your scores")).toBeOnTheScreen();
  });

  test('hides the splash screen', async () => {
    const services = await launchFivebar(createServicesThatFailToOpen());
    expect(services.splashScreen.isVisible).toBe(false);
  });

  test('starts the app on Try again', async () => {
    await launchFivebar(createServicesThatFailToOpen());
    pressButton('Try again');
    await flushPromises();
    expect(screen.queryByText("Couldn't open your scores")).toBeNull();
  });
});

test('explains a failed migration', async () => {
  const services = createFakeServices();
  services.database.failStatements(/CREATE TABLE results/);
  await launchFivebar(services);
  expect(screen.getByText("Couldn't finish the update")).toBeOnTheScreen();
});

describe('when the schema is newer than the app', () => {
  async function createServicesWithNewerSchema() {
    const { services } = await createStoreWithGroup({ counters: ['Ana'] });
    services.database.executeSql(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
    return services;
  }

  test('asks for an update', async () => {
    await launchFivebar(await createServicesWithNewerSchema());
    expect(screen.getByText('Fivebar needs an update')).toBeOnTheScreen();
  });

  test('leaves the data unchanged', async () => {
    const services = await createServicesWithNewerSchema();
    const expectedTables = readStoredTables(services);
    await launchFivebar(services);
    expect(readStoredTables(services)).toEqual(expectedTables);
  });
});
