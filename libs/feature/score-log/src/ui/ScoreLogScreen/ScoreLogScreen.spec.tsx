import { fireEvent, screen } from '@testing-library/react-native';
import {
  addSampleGroup,
  getAccessibleNames,
  getButton,
  launchWithData,
  playRounds,
  pressButton,
  readStoredScores,
  selectBoardMenuRow,
  selectOption,
  setScores,
} from '@fivebar/test/support';

const CELL_NAME = /, round \d+: /;
const TOTAL_NAME = /, total: /;

function launchWithRounds(rounds, group = {}) {
  return launchWithData((store) => {
    addSampleGroup(store, {
      counters: ['Ana', 'Ben'],
      tracksRounds: true,
      ...group,
    });
    playRounds(store, rounds);
  });
}

async function openRounds(rounds, group = {}) {
  const services = await launchWithRounds(rounds, group);
  pressButton(`Round ${rounds.length}`);
  return services;
}

describe('Changes', () => {
  test('shows the empty state before the first change', async () => {
    await launchWithRounds([], { tracksRounds: false });
    selectBoardMenuRow('Score log');
    expect(screen.getByText('No score changes yet')).toBeOnTheScreen();
  });

  test('lists who, delta, new total and time, newest first', async () => {
    await launchWithRounds([], { tracksRounds: false, scores: [10, 4] });
    pressButton('Subtract 1 from Ana');
    selectBoardMenuRow('Score log');
    expect(getAccessibleNames('group')).toEqual([
      expect.stringMatching(/^Ana −1, total 9, 9:42\sPM$/),
      expect.stringMatching(/^Ben \+4, total 4, 9:42\sPM$/),
      expect.stringMatching(/^Ana \+10, total 10, 9:42\sPM$/),
    ]);
  });

  test('shows one heading for each day', async () => {
    await launchWithData((store) => {
      addSampleGroup(store, { counters: ['Ana', 'Ben'], scores: [1, 2] });
      jest.setSystemTime(new Date(2027, 0, 11, 0, 5));
      setScores(store, [3, 4]);
    });
    selectBoardMenuRow('Score log');
    const headings = screen.getAllByRole('heading', { name: /2027$/ });
    expect(headings.map(({ props }) => props.children)).toEqual([
      'Jan 11, 2027',
      'Jan 10, 2027',
    ]);
  });

  test('loads only the first page on opening', async () => {
    await launchWithRounds(new Array(40).fill([1, 2]));
    selectBoardMenuRow('Score log');
    expect(screen.getByTestId('change-list').props.data).toHaveLength(30);
  });

  test('loads the next page at the end of the list', async () => {
    await launchWithRounds(new Array(40).fill([1, 2]));
    selectBoardMenuRow('Score log');
    fireEvent(screen.getByTestId('change-list'), 'endReached');
    expect(screen.getByTestId('change-list').props.data).toHaveLength(60);
  });

  test('is reachable from Rounds', async () => {
    await openRounds([[5]]);
    selectOption('Changes');
    expect(getAccessibleNames('group')).toEqual([
      expect.stringMatching(/^Ana \+5, total 5, .* · Round 1$/),
    ]);
  });
});

describe('Rounds', () => {
  test.each([
    { reason: 'rounds are not tracked', group: { tracksRounds: false } },
    { reason: 'there are no counters', group: { counters: [] } },
  ])('is absent when $reason', async ({ group }) => {
    await launchWithRounds([], group);
    selectBoardMenuRow('Score log');
    expect(
      screen.getByRole('heading', { name: 'Score log' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Rounds' })).toBeNull();
  });

  test('has a row per round and a column per counter', async () => {
    await openRounds([[25, 60], [-5]]);
    expect(getAccessibleNames('button', { name: CELL_NAME })).toEqual([
      'Ana, round 1: 25',
      'Ben, round 1: 60',
      'Ana, round 2: −5',
      'Ben, round 2: 0',
    ]);
  });

  test('has no Start row when every initial score is 0', async () => {
    await openRounds([[25, 60]]);
    expect(getAccessibleNames('group')).toEqual([
      'Ana, total: 25',
      'Ben, total: 60',
    ]);
  });

  test('shows an initial score of 20 in the Start row and in the totals', async () => {
    await openRounds([[-3, 2]], { initialScore: 20 });
    expect(getAccessibleNames('group')).toEqual([
      'Ana, start: 20',
      'Ben, start: 20',
      'Ana, total: 17',
      'Ben, total: 22',
    ]);
  });

  test('Next round adds an empty row', async () => {
    await openRounds([[25, 60]]);
    pressButton('Next round');
    expect(getButton('Ana, round 2: 0')).toBeOnTheScreen();
  });

  describe('after a cell is corrected on the Keypad', () => {
    let services;

    beforeEach(async () => {
      services = await openRounds([
        [25, 60],
        [70, 35],
      ]);
      pressButton('Ben, round 1: 60');
      selectOption('Set');
      pressButton('6');
      pressButton('Apply');
    });

    test('only that cell changes', () => {
      expect(getAccessibleNames('button', { name: CELL_NAME })).toEqual([
        'Ana, round 1: 25',
        'Ben, round 1: 6',
        'Ana, round 2: 70',
        'Ben, round 2: 35',
      ]);
    });

    test('the totals equal the stored scores', () => {
      expect(getAccessibleNames('group', { name: TOTAL_NAME })).toEqual([
        'Ana, total: 95',
        'Ben, total: 41',
      ]);
      expect(readStoredScores(services)).toEqual([95, 41]);
    });
  });
});
