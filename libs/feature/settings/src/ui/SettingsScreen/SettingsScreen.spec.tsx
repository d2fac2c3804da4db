import {
  addSampleGroup,
  advanceTime,
  flushPromises,
  getOption,
  launchOnSettings,
  launchWithData,
  pressButton,
  relaunchFivebar,
  toggleSwitch,
} from '@fivebar/test/support';
import { fireEvent, screen } from '@testing-library/react-native';

function readStoredSettings({ database }) {
  return database.executeSql('SELECT * FROM settings')[0];
}

/** Theme and palette both have an option named "Dark". The theme's comes first. */
function getDarkOptions() {
  const [themeOption, paletteOption] = screen.getAllByRole('radio', {
    name: 'Dark',
  });
  return { themeOption, paletteOption };
}

test('a fresh install shows the default settings', async () => {
  await launchOnSettings();
  expect(getOption('System')).toBeChecked();
  expect(getOption('Rainbow')).toBeChecked();
  expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(4);
  expect(
    screen.getByRole('switch', { name: 'Compact layout' }),
  ).not.toBeChecked();
});

test.each([
  ['Haptics', { haptics: 0 }],
  ['Keep screen awake', { keepAwake: 0 }],
  ['Compact layout', { compact: 1 }],
  ['Show emoji', { showEmoji: 0 }],
  ['Reset confirmations', { confirmResets: 0 }],
])('%s changes only its own setting', async (name, changedSettings) => {
  const services = await launchOnSettings();
  const settingsBefore = readStoredSettings(services);
  toggleSwitch(name);
  expect(readStoredSettings(services)).toEqual({
    ...settingsBefore,
    ...changedSettings,
  });
});

test('the theme reaches the system appearance at once', async () => {
  const services = await launchOnSettings();
  fireEvent.press(getDarkOptions().themeOption);
  expect(services.systemAppearance.colorScheme).toBe('dark');
});

test('the palette choice survives a relaunch', async () => {
  const services = await launchOnSettings();
  fireEvent.press(getDarkOptions().paletteOption);
  await relaunchFivebar(services);
  pressButton('Settings');
  expect(getDarkOptions().paletteOption).toBeChecked();
});

test('a toggle keeps its value when the write fails', async () => {
  const services = await launchOnSettings();
  services.database.failStatements(/INSERT INTO settings/);
  toggleSwitch('Haptics');
  expect(screen.getByRole('switch', { name: 'Haptics' })).toBeChecked();
  expect(screen.getByText(/Couldn't save that/)).toBeOnTheScreen();
});

test('the Quick values row opens its screen', async () => {
  await launchOnSettings();
  pressButton(/^Quick values/);
  expect(
    screen.getByRole('heading', { name: 'Quick values' }),
  ).toBeOnTheScreen();
});

test('the CSV export holds the counters of every group', async () => {
  const services = await launchWithData((store) => {
    addSampleGroup(store, { name: 'Rummy', counters: ['Ana'], scores: [12] });
    addSampleGroup(store, { name: 'Darts', counters: ['Ben'], scores: [-3] });
  });
  pressButton('Back');
  pressButton('Settings');
  pressButton(/^Export all groups as CSV/);
  await flushPromises();
  expect(services.fileSharing.sharedFiles[0].content).toContain(
    'Rummy,Ana,,12,0\r\nDarts,Ben,,-3,0\r\n',
  );
});

test('the CSV export with no counters says that there is nothing to export', async () => {
  await launchOnSettings();
  pressButton(/^Export all groups as CSV/);
  expect(await screen.findByText('Nothing to export.')).toBeOnTheScreen();
});

test('Back up pressed twice shares one backup', async () => {
  const { fileSharing } = await launchOnSettings();
  pressButton(/^Back up/);
  pressButton(/^Back up/);
  await advanceTime(1000);
  expect(fileSharing.sharedFiles).toMatchObject([
    { mimeType: 'application/json' },
  ]);
});
