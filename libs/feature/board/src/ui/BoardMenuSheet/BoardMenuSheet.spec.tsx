import {
  advanceTime,
  getCardLabels,
  launchOnBoard,
  pressButton,
  pressButtonTwice,
  readStoredTables,
  selectBoardMenuRow,
} from '@fivebar/test/support';
import { screen } from '@testing-library/react-native';

const sampleGroup = { counters: ['Ana', 'Ben'], scores: [7, 4] };

describe.each([
  ['Edit group', 'Close'],
  ['Add several', 'Close'],
  ['Score log', 'Back'],
])('%s', (label, closeLabel) => {
  test('opens its screen', async () => {
    await launchOnBoard(sampleGroup);
    selectBoardMenuRow(label);
    expect(screen.getByRole('heading', { name: label })).toBeOnTheScreen();
  });

  test('returns to the board, not to the menu', async () => {
    await launchOnBoard(sampleGroup);
    selectBoardMenuRow(label);
    pressButton(closeLabel);
    expect(getCardLabels()).toEqual(['Ana score 7', 'Ben score 4']);
  });
});

describe('Export CSV', () => {
  test("shares the group's scores once", async () => {
    const { fileSharing } = await launchOnBoard(sampleGroup);
    selectBoardMenuRow('Export CSV');
    await advanceTime(5000);
    expect(fileSharing.sharedFiles).toEqual([
      expect.objectContaining({
        content: expect.stringContaining('Rummy,Ana,,7,0'),
      }),
    ]);
  });

  test('shares nothing while the menu is closing', async () => {
    const { fileSharing } = await launchOnBoard(sampleGroup);
    selectBoardMenuRow('Export CSV');
    await advanceTime(400);
    expect(fileSharing.sharedFiles).toEqual([]);
  });

  test('waits for a sheet that was opened in the meantime', async () => {
    const { fileSharing } = await launchOnBoard(sampleGroup);
    selectBoardMenuRow('Export CSV');
    pressButton('Ana score 7');
    await advanceTime(5000);
    expect(fileSharing.sharedFiles).toEqual([]);
    pressButton('Close');
    await advanceTime(500);
    expect(fileSharing.sharedFiles).toHaveLength(1);
  });

  test('says "Nothing to export." when there are no counters', async () => {
    await launchOnBoard({ counters: [] });
    selectBoardMenuRow('Export CSV');
    await advanceTime(500);
    expect(screen.getByText('Nothing to export.')).toBeOnTheScreen();
  });
});

describe('Duplicate group', () => {
  test('shows the board of the copy, without scores', async () => {
    await launchOnBoard(sampleGroup);
    selectBoardMenuRow('Duplicate group');
    expect(getCardLabels()).toEqual(['Ana score 0', 'Ben score 0']);
  });

  test('makes one copy when pressed twice', async () => {
    const services = await launchOnBoard(sampleGroup);
    pressButton('Menu');
    pressButtonTwice('Duplicate group');
    expect(readStoredTables(services).counter_groups).toHaveLength(2);
  });
});
