import { CUSTOM_COLOR_OPTIONS } from '@fivebar/shared-domain';
import { getOption, launchWithData, pressButton } from '@fivebar/test/support';
import { fireEvent, screen } from '@testing-library/react-native';

const WHITE = '#FFFFFF';
const BLACK = '#111111';
const OFF_GRID_COLOR = '#123456';

async function launchOnEditor(colors) {
  const services = await launchWithData(({ actions }) =>
    actions.saveCustomPalette(colors),
  );
  pressButton('Settings');
  pressButton('Edit Custom palette');
  return services;
}

function pressColor(name) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
}

function readStoredColors({ database }) {
  return database
    .executeSql(
      "SELECT colorHex FROM palette_colors WHERE paletteId = 'custom' ORDER BY position",
    )
    .map(({ colorHex }) => colorHex);
}

test('an added color goes to the end of the palette', async () => {
  const services = await launchOnEditor([BLACK]);
  pressColor('White');
  expect(readStoredColors(services)).toEqual([BLACK, WHITE]);
});

test('pressing a selected color removes it', async () => {
  const services = await launchOnEditor([BLACK, WHITE]);
  pressColor('Black');
  expect(readStoredColors(services)).toEqual([WHITE]);
});

test('the color count follows the palette', async () => {
  await launchOnEditor([BLACK]);
  pressColor('White');
  expect(screen.getByText('2 of 16 colors')).toBeOnTheScreen();
});

test('removing the last color is refused with the reason', async () => {
  const services = await launchOnEditor([BLACK]);
  pressColor('Black');
  expect(screen.getByText(/Keep at least one color/)).toBeOnTheScreen();
  expect(readStoredColors(services)).toEqual([BLACK]);
});

test('a seventeenth color is refused with the reason', async () => {
  const services = await launchOnEditor(CUSTOM_COLOR_OPTIONS.slice(0, 16));
  pressColor('White');
  expect(screen.getByText(/up to 16 colors/)).toBeOnTheScreen();
  expect(readStoredColors(services)).toHaveLength(16);
});

test('the next accepted change clears the refusal', async () => {
  await launchOnEditor([BLACK]);
  pressColor('Black');
  pressColor('White');
  expect(screen.queryByText(/Keep at least one color/)).toBeNull();
});

test('a stored color outside the grid can be removed', async () => {
  const services = await launchOnEditor([OFF_GRID_COLOR, BLACK]);
  fireEvent.press(screen.getAllByRole('checkbox').at(-1));
  expect(readStoredColors(services)).toEqual([BLACK]);
});

test('a removed color outside the grid stays selectable', async () => {
  await launchOnEditor([OFF_GRID_COLOR, BLACK]);
  fireEvent.press(screen.getAllByRole('checkbox').at(-1));
  expect(screen.getAllByRole('checkbox')).toHaveLength(
    CUSTOM_COLOR_OPTIONS.length + 1,
  );
});

test('Use this palette makes the Custom palette the active one', async () => {
  await launchOnEditor([BLACK]);
  pressButton('Use this palette');
  pressButton('Back');
  expect(getOption('Custom')).toBeChecked();
});
