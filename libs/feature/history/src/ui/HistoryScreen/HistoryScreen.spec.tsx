import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import {
  addSampleGroup,
  getAccessibleNames,
  getButton,
  INCLUDE_HIDDEN,
  launchOnBoard,
  launchWithData,
  pressButton,
  runAccessibilityAction,
  saveResult,
  selectOption,
  setScores,
} from '@fivebar/test/support';

const RESULT_NAME = /^(won|tied)$/;
const TEAM_NAMES = Array.from(
  { length: 30 },
  (_, index) => `Team ${index + 1}`,
);

async function openHistory(results, group = {}, settings = {}) {
  const services = await launchOnBoard(
    { counters: ['Ana', 'Ben'], results, ...group },
    settings,
  );
  pressButton('History');
  return services;
}

/** Saves Ana's wins with scores 1, 2, 3 and so on, one at each of the dates. */
function launchWithWinsOn(dates) {
  return launchWithData((store) => {
    addSampleGroup(store, { counters: ['Ana', 'Ben'] });
    dates.forEach((date, index) => {
      jest.setSystemTime(date);
      setScores(store, [index + 1, 0]);
      saveResult(store);
    });
  });
}

function createDailyDates(dayCount) {
  return Array.from(
    { length: dayCount },
    (_, index) => new Date(2026, 0, index + 1),
  );
}

/** Returns the winner names, date and score of each row. */
function getResultRowTexts() {
  return screen.getAllByRole('button', { name: RESULT_NAME }).map((row) =>
    within(row)
      .getAllByText(/./)
      .map(({ props }) => props.children),
  );
}

function deleteResultRow(name) {
  runAccessibilityAction(getButton(name), 'Delete');
}

describe('Results', () => {
  test('shows the empty state without results', async () => {
    await openHistory([]);
    expect(screen.getByText('No saved results yet.')).toBeOnTheScreen();
  });

  test('returns to the board from the empty state', async () => {
    await openHistory([]);
    pressButton('Back to the board');
    expect(getButton('Add 1 to Ana')).toBeOnTheScreen();
  });

  test('lists the winner and date of each result, newest first', async () => {
    await launchWithWinsOn([
      new Date(2027, 0, 3, 20, 15),
      new Date(2027, 0, 10, 21, 42),
    ]);
    pressButton('History');
    expect(getResultRowTexts()).toEqual([
      ['Ana', expect.stringMatching(/^Sun, Jan 10 · 9:42\sPM$/), '2'],
      ['Ana', expect.stringMatching(/^Sun, Jan 3 · 8:15\sPM$/), '1'],
    ]);
  });

  test('shows one heading for each local month', async () => {
    await launchWithWinsOn([
      new Date(2026, 0, 5),
      new Date(2026, 11, 31, 23, 30),
      new Date(2027, 0, 3),
      new Date(2027, 0, 10),
    ]);
    pressButton('History');
    const headings = screen.getAllByRole('heading', { name: /\d{4}$/ });
    expect(headings.map(({ props }) => props.children)).toEqual([
      'January 2027',
      'December 2026',
      'January 2026',
    ]);
  });

  test('names both winners of a tie', async () => {
    await openHistory([[5, 5]]);
    expect(screen.getByText('Ana, Ben')).toBeOnTheScreen();
  });

  test('names all 30 winners of a tie', async () => {
    await openHistory([[]], { counters: TEAM_NAMES });
    expect(screen.getByText(TEAM_NAMES.join(', '))).toBeOnTheScreen();
  });

  test('wraps the names of 30 winners in smaller type', async () => {
    await openHistory([[1], []], { counters: TEAM_NAMES });
    const getFontSize = ({ props }) => StyleSheet.flatten(props.style).fontSize;
    const nameList = screen.getByText(TEAM_NAMES.join(', '));
    expect(nameList).not.toHaveProp('numberOfLines');
    expect(getFontSize(nameList)).toBeLessThan(
      getFontSize(screen.getByText('Team 1')),
    );
  });

  test.each([true, false])('follows showEmoji=%s', async (showEmoji) => {
    await openHistory(
      [[7]],
      { counters: [{ name: 'Ana', emoji: '🦊' }] },
      { showEmoji },
    );
    const row = getButton(RESULT_NAME);
    expect(within(row).queryAllByText('🦊', INCLUDE_HIDDEN)).toHaveLength(
      showEmoji ? 1 : 0,
    );
  });

  test('deletes a result through its accessibility action', async () => {
    await openHistory([
      [7, 4],
      [2, 9],
    ]);
    deleteResultRow('Ana');
    expect(getResultRowTexts()).toEqual([['Ben', expect.any(String), '9']]);
  });

  test('restores a deleted result with Undo', async () => {
    await openHistory([[7, 4]]);
    deleteResultRow('Ana');
    pressButton('Undo');
    expect(getResultRowTexts()).toEqual([['Ana', expect.any(String), '7']]);
  });

  test('loads only the first page on opening', async () => {
    await launchWithWinsOn(createDailyDates(45));
    pressButton('History');
    expect(screen.getByTestId('result-list').props.data).toHaveLength(30);
  });

  test('loads the next page at the end of the list', async () => {
    await launchWithWinsOn(createDailyDates(45));
    pressButton('History');
    fireEvent(screen.getByTestId('result-list'), 'endReached');
    expect(screen.getByTestId('result-list').props.data).toHaveLength(45);
  });
});

describe('Standings', () => {
  const RESULTS = [
    [10, 20],
    [30, 5],
    [5, 6],
  ];

  test('shows wins, games, average and best score, most wins first', async () => {
    await openHistory(RESULTS);
    selectOption('Standings');
    expect(getAccessibleNames('group')).toEqual([
      'Ben, 2 wins in 3 games, average 10.3, best 20',
      'Ana, 1 win in 3 games, average 15, best 30',
    ]);
  });

  test('shows the lowest score as best when the lowest score wins', async () => {
    await openHistory(RESULTS, { winnerRule: 'lowest' });
    selectOption('Standings');
    expect(getAccessibleNames('group')[0]).toBe(
      'Ana, 2 wins in 3 games, average 15, best 5',
    );
  });

  test('is queried only when shown', async () => {
    const { database } = await launchOnBoard({
      counters: ['Ana', 'Ben'],
      results: RESULTS,
    });
    const statements = database.recordStatements();
    const countStandingsQueries = () =>
      statements.filter(({ sql }) => sql.includes('winCount')).length;
    pressButton('History');
    expect(countStandingsQueries()).toBe(0);
    selectOption('Standings');
    expect(countStandingsQueries()).toBe(1);
  });

  test('shows the empty state without results', async () => {
    await openHistory([]);
    selectOption('Standings');
    expect(screen.getByText('No standings yet')).toBeOnTheScreen();
  });
});
