import {
  getCardLabels,
  getOption,
  launchOnBoard,
  pressButton,
  pressButtonTwice,
  queryButton,
  readStoredScores,
  readStoredTables,
  selectBoardMenuRow,
} from '@fivebar/test/support';
import { screen } from '@testing-library/react-native';

const sampleGroup = { counters: ['Ana', 'Ben'], scores: [7, 4] };

test.each([0, 20])(
  'asks before resetting to an initial score of %i',
  async (initialScore) => {
    await launchOnBoard({ ...sampleGroup, initialScore });
    selectBoardMenuRow('Reset all');
    expect(
      screen.getByText(`Save scores to history and reset to ${initialScore}?`),
    ).toBeOnTheScreen();
  },
);

test('resets every score when confirmed', async () => {
  await launchOnBoard(sampleGroup);
  selectBoardMenuRow('Reset all');
  pressButton('Save & reset');
  expect(getCardLabels()).toEqual(['Ana score 0', 'Ben score 0']);
});

test('saves one result when confirmed twice', async () => {
  const services = await launchOnBoard(sampleGroup);
  selectBoardMenuRow('Reset all');
  pressButtonTwice('Save & reset');
  expect(readStoredTables(services).results).toHaveLength(1);
});

test('keeps the scores when canceled', async () => {
  await launchOnBoard(sampleGroup);
  selectBoardMenuRow('Reset all');
  pressButton('Cancel');
  expect(getCardLabels()).toEqual(['Ana score 7', 'Ben score 4']);
});

test('saves one result without asking when confirmations are off', async () => {
  const services = await launchOnBoard(sampleGroup, { confirmResets: false });
  selectBoardMenuRow('Reset all');
  expect(readStoredTables(services).results).toHaveLength(1);
});

test('says "Nothing to reset." without asking when there are no counters', async () => {
  await launchOnBoard({ counters: [] });
  selectBoardMenuRow('Reset all');
  expect(screen.getByText('Nothing to reset.')).toBeOnTheScreen();
  expect(queryButton('Save & reset')).toBeNull();
});

test('keeps the scores and shows an error when the write fails', async () => {
  const services = await launchOnBoard(sampleGroup, { confirmResets: false });
  services.database.failStatements(/UPDATE counters/);
  selectBoardMenuRow('Reset all');
  expect(readStoredScores(services)).toEqual([7, 4]);
  expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
});

test("restores the scores with the toast's Undo", async () => {
  await launchOnBoard(sampleGroup, { confirmResets: false });
  selectBoardMenuRow('Reset all');
  pressButton('Undo');
  expect(getCardLabels()).toEqual(['Ana score 7', 'Ben score 4']);
});

test("opens the result with the toast's View", async () => {
  await launchOnBoard(sampleGroup, { confirmResets: false });
  selectBoardMenuRow('Reset all');
  pressButton('View');
  expect(getOption('Rankings')).toBeOnTheScreen();
});
