import { fireEvent, screen, within } from '@testing-library/react-native';
import { parse } from 'papaparse';
import { CAPTURED_PNG_BASE64 } from '../fakes';
import {
  addSampleGroup,
  advanceTime,
  fillField,
  flushPromises,
  getAccessibleNames,
  getButton,
  getCardLabels,
  launchFivebar,
  launchOnBoard,
  launchWithData,
  pressButton,
  queryButton,
  relaunchFivebar,
  selectBoardMenuRow,
  selectOption,
  tapPlus,
  toggleSwitch,
} from '../support';

function addCounter(name) {
  pressButton('Add a counter');
  fillField('Counter name', name);
  pressButton('Save');
}

test('1. a new group is listed with 0 counters', async () => {
  await launchFivebar();
  pressButton('Create group');
  fillField('Group name', 'Rummy');
  pressButton('Save');
  pressButton('Back');
  expect(getButton(/^Rummy/)).toHaveTextContent(/0 counters/);
});

test('2. three taps on + give Ana 3 and leave Ben at 0', async () => {
  await launchOnBoard();
  addCounter('Ana');
  addCounter('Ben');
  tapPlus('Ana', 3);
  expect(getCardLabels()).toEqual(['Ana score 3', 'Ben score 0']);
});

test('3. Set mode applies −15', async () => {
  await launchOnBoard({ counters: ['Ana'], scores: [3] });
  pressButton('Ana score 3');
  selectOption('Set');
  ['Toggle minus sign', '1', '5', 'Apply'].forEach(pressButton);
  expect(getButton('Ana score −15')).toHaveTextContent('−15');
});

test('4. the 25 chip adds 25 and closes the sheet', async () => {
  await launchOnBoard({ counters: ['Ana'], scores: [3] });
  pressButton('Ana score 3');
  pressButton('Quick value 25');
  expect(getCardLabels()).toEqual(['Ana score 28']);
  expect(queryButton('Apply')).toBeNull();
});

test('5. low to high keeps tied counters in their relative order', async () => {
  await launchOnBoard({ counters: ['Ana', 'Ben', 'Cy'], scores: [20, 10, 20] });
  pressButton('Sort: manual');
  pressButton('Sort: high to low');
  expect(getCardLabels()).toEqual([
    'Ben score 10',
    'Ana score 20',
    'Cy score 20',
  ]);
});

test('6. a confirmed Reset all zeroes the scores and saves their ranking', async () => {
  await launchOnBoard({ counters: ['Ana', 'Ben'], scores: [4, 7] });
  selectBoardMenuRow('Reset all');
  expect(
    screen.getByText('Save scores to history and reset to 0?'),
  ).toBeOnTheScreen();
  pressButton('Save & reset');
  expect(getCardLabels()).toEqual(['Ana score 0', 'Ben score 0']);

  pressButton('History');
  pressButton(/^Ben/);
  expect(getAccessibleNames('listitem')).toEqual([
    'Rank 1, Ben, 7',
    'Rank 2, Ana, 4',
  ]);
});

test('7. without confirmations, Reset counter acts at once and saves nothing', async () => {
  await launchOnBoard(
    { counters: ['Ana'], scores: [7] },
    { confirmResets: false },
  );
  pressButton('Edit Ana');
  pressButton('Reset counter');
  expect(getCardLabels()).toEqual(['Ana score 0']);

  pressButton('History');
  expect(screen.getByText('No saved results yet.')).toBeOnTheScreen();
});

test('8. each group shows only its own counters and history', async () => {
  await launchWithData((store) => {
    addSampleGroup(store, { name: 'Rummy', counters: ['Ana'], results: [[5]] });
    addSampleGroup(store, {
      name: 'Hearts',
      counters: ['Ben'],
      results: [[9]],
    });
  });

  for (const [groupName, ownName, otherName] of [
    [/^Rummy/, 'Ana', 'Ben'],
    [/^Hearts/, 'Ben', 'Ana'],
  ]) {
    pressButton('Back');
    pressButton(groupName);
    expect(getCardLabels()).toEqual([`${ownName} score 0`]);
    pressButton('History');
    expect(screen.getByText(ownName)).toBeOnTheScreen();
    expect(screen.queryByText(otherName)).toBeNull();
    pressButton('Back');
  }
});

test('9. the wheel needs two counters and announces one of them', async () => {
  const { screenReader } = await launchOnBoard({ counters: ['Ana'] });
  expect(getButton('Random wheel')).toBeDisabled();

  addCounter('Ben');
  pressButton('Random wheel');
  pressButton('Spin');
  await advanceTime(4100);
  expect(screenReader.announcements).toEqual([
    expect.stringMatching(/picked (Ana|Ben)$/),
  ]);
});

// Jest draws no pixels, so the Chromium run of this check decodes the image.
test('10. Share on the chart opens the share sheet with its PNG', async () => {
  const { fileSharing } = await launchOnBoard({
    counters: ['Ana', 'Ben'],
    results: [[7, 4]],
  });
  pressButton('History');
  pressButton(/^Ana/);
  selectOption('Chart');
  pressButton('Share');
  await advanceTime(100);
  expect(fileSharing.sharedFiles).toMatchObject([
    { mimeType: 'image/png', content: CAPTURED_PNG_BASE64 },
  ]);
});

test('11. an exported name with a comma is one cell', async () => {
  const { fileSharing } = await launchOnBoard({ counters: ['Team, A'] });
  selectBoardMenuRow('Export CSV');
  await advanceTime(1000);
  const [{ content }] = fileSharing.sharedFiles;
  expect(content[0]).toBe('\uFEFF');
  expect(parse(content, { header: true }).data[0]).toEqual({
    group: 'Rummy',
    counter: 'Team, A',
    emoji: '',
    score: '0',
    position: '0',
  });
});

test('12. a relaunch restores scores, theme and layout', async () => {
  const services = await launchOnBoard({ counters: ['Ana', 'Ben'] });
  pressButton('Add 1 to Ana');
  pressButton('Back');
  pressButton('Settings');
  fireEvent.press(
    within(screen.getByLabelText('Theme')).getByRole('radio', { name: 'Dark' }),
  );
  toggleSwitch('Compact layout');
  await flushPromises();

  const { systemAppearance } = await relaunchFivebar(services);
  expect(getCardLabels()).toEqual(['Ana score 1', 'Ben score 0']);
  expect(systemAppearance.colorScheme).toBe('dark');
  pressButton('Back');
  pressButton('Settings');
  expect(screen.getByRole('switch', { name: 'Compact layout' })).toBeChecked();
});
