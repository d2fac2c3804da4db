import {
  addSampleGroup,
  getButton,
  getOption,
  launchOnBoard,
  launchWithData,
  openKeypad,
  playRounds,
  pressButton,
  pressButtonTwice,
  pressDigits,
  queryButton,
  readStoredScores,
  selectOption,
} from '@fivebar/test/support';
import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

async function launchKeypad(score = 17) {
  const services = await launchOnBoard({
    counters: ['Ana', 'Ben'],
    scores: [score, 0],
  });
  openKeypad('Ana');
  return services;
}

const queryKeypad = () => queryButton('Backspace');

test('opens in Add mode', async () => {
  await launchKeypad();
  expect(getOption('Add')).toBeChecked();
});

test('shows the current score while the entry is empty', async () => {
  await launchKeypad();
  expect(screen.getByText('Score: 17')).toBeVisible();
});

test('disables Apply while the entry is empty', async () => {
  await launchKeypad();
  expect(getButton('Apply')).toBeDisabled();
});

test('previews the result of the entry', async () => {
  await launchKeypad();
  pressDigits('22');
  expect(screen.getByText('17 + 22 = 39')).toBeVisible();
});

test('Backspace removes the last digit', async () => {
  await launchKeypad();
  pressDigits('25');
  pressButton('Backspace');
  expect(screen.getByText('17 + 2 = 19')).toBeVisible();
});

test.each([
  ['Add', 39],
  ['Subtract', -5],
  ['Set', 22],
])('%s 22 changes 17 to %d', async (mode, expectedScore) => {
  const services = await launchKeypad();
  selectOption(mode);
  pressDigits('22');
  pressButton('Apply');
  expect(readStoredScores(services)).toEqual([expectedScore, 0]);
});

test('Set accepts a negative score', async () => {
  const services = await launchKeypad();
  selectOption('Set');
  pressButton('Toggle minus sign');
  pressDigits('15');
  pressButton('Apply');
  expect(readStoredScores(services)).toEqual([-15, 0]);
});

test('disables Apply for a minus sign alone', async () => {
  await launchKeypad();
  selectOption('Set');
  pressButton('Toggle minus sign');
  expect(getButton('Apply')).toBeDisabled();
});

test.each(['Add', 'Subtract'])(
  'disables the minus toggle in %s mode',
  async (mode) => {
    await launchKeypad();
    selectOption(mode);
    expect(getButton('Toggle minus sign')).toBeDisabled();
  },
);

test('Apply pressed twice changes the score once and returns to the board', async () => {
  await launchKeypad();
  pressDigits('5');
  pressButtonTwice('Apply');
  expect(getButton('Ana score 22')).toBeVisible();
});

test('Close discards the entry', async () => {
  await launchKeypad();
  pressDigits('5');
  pressButton('Close');
  expect(getButton('Ana score 17')).toBeVisible();
});

test('a failed write keeps the entry', async () => {
  const { database } = await launchKeypad();
  database.failStatements(/UPDATE counters/);
  pressDigits('22');
  pressButton('Apply');
  expect(screen.getByText(/Couldn't save that/)).toBeVisible();
  expect(screen.getByText('17 + 22 = 39')).toBeVisible();
});

test('rotation keeps the entry', async () => {
  const window = Dimensions.get('window');
  await launchKeypad();
  pressDigits('22');
  act(() => Dimensions.set({ window: { ...window, width: 844, height: 390 } }));
  const preview = screen.queryByText('17 + 22 = 39');
  act(() => Dimensions.set({ window }));
  expect(preview).not.toBeNull();
});

describe('at the score limit', () => {
  test('previews the clamped result', async () => {
    await launchKeypad(999_990);
    pressDigits('50');
    expect(screen.getByText('999,990 + 50 = 999,999')).toBeVisible();
    expect(screen.getByText('Score limit')).toBeVisible();
  });

  test('stores the limit and plays the warning haptic', async () => {
    const services = await launchKeypad(999_990);
    pressDigits('50');
    pressButton('Apply');
    expect(readStoredScores(services)).toEqual([999_999, 0]);
    expect(services.haptics.playedEvents).toEqual(['scoreClamped']);
  });
});

describe('a chip', () => {
  test.each([
    ['Add', '+25'],
    ['Subtract', '−25'],
    ['Set', '=25'],
  ])('in %s mode is labeled %s', async (mode, expectedLabel) => {
    await launchKeypad();
    selectOption(mode);
    expect(getButton('Quick value 25')).toHaveTextContent(expectedLabel);
  });

  test.each([
    ['Add', 42],
    ['Subtract', -8],
    ['Set', 25],
  ])('of 25 in %s mode changes 17 to %d', async (mode, expectedScore) => {
    const services = await launchKeypad();
    selectOption(mode);
    pressButton('Quick value 25');
    expect(readStoredScores(services)).toEqual([expectedScore, 0]);
  });

  test('closes the sheet', async () => {
    await launchKeypad();
    pressButton('Quick value 25');
    expect(queryKeypad()).toBeNull();
  });
});

test('the entry survives a visit to Edit chips', async () => {
  await launchKeypad();
  pressDigits('22');
  pressButton('Edit chips');
  pressButton('Close');
  expect(screen.getByText('17 + 22 = 39')).toBeVisible();
});

describe('opened from a cell of the rounds table', () => {
  async function launchOnFirstRoundCell() {
    const services = await launchWithData((store) => {
      addSampleGroup(store, { tracksRounds: true, counters: ['Ana', 'Ben'] });
      playRounds(store, [
        [10, 20],
        [30, 40],
      ]);
    });
    pressButton('Round 2');
    pressButton(/^Ana.*round 1/i);
    return services;
  }

  test("shows the round and the cell's score", async () => {
    await launchOnFirstRoundCell();
    expect(screen.getByText('Round 1')).toBeVisible();
    expect(screen.getByText('Score: 10')).toBeVisible();
  });

  test("Set replaces the cell's score, not the total", async () => {
    const services = await launchOnFirstRoundCell();
    selectOption('Set');
    pressDigits('15');
    pressButton('Apply');
    expect(readStoredScores(services)).toEqual([45, 60]);
  });

  test("Skip shows the next counter's score in the same round", async () => {
    await launchOnFirstRoundCell();
    pressButton('Skip');
    expect(screen.getByText('Score: 20')).toBeVisible();
  });
});
