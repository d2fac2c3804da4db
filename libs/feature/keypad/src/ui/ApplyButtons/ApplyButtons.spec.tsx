import {
  advanceTime,
  getButton,
  getOption,
  launchOnBoard,
  openKeypad,
  pressButton,
  pressDigits,
  queryButton,
  readStoredScores,
  selectOption,
} from '@fivebar/test/support';
import { screen } from '@testing-library/react-native';

const counters = ['Ana', 'Ben', 'Cy'];

function applyAndSelectNext(digits) {
  pressDigits(digits);
  pressButton('Apply & next');
}

function expectSelectedCounter(name) {
  expect(screen.getByRole('heading', { name })).toBeVisible();
}

test('Apply & next visits each counter once, wrapping from the last to the first', async () => {
  const services = await launchOnBoard({ counters });
  openKeypad('Ben');
  applyAndSelectNext('1');
  applyAndSelectNext('2');
  pressDigits('3');
  pressButton('Apply');
  expect(readStoredScores(services)).toEqual([3, 1, 2]);
});

test('Apply & next follows the order at opening while auto-sort reorders the board', async () => {
  await launchOnBoard({ counters, sortMode: 'desc', scores: [1, 2, 3] });
  openKeypad('Cy');
  selectOption('Subtract');
  applyAndSelectNext('9');
  expectSelectedCounter('Ben');
});

test('Apply & next keeps the mode', async () => {
  await launchOnBoard({ counters });
  openKeypad('Ana');
  selectOption('Subtract');
  applyAndSelectNext('5');
  expect(getOption('Subtract')).toBeChecked();
});

test('Apply & next stays on the counter when the write fails', async () => {
  const { database } = await launchOnBoard({ counters });
  openKeypad('Ana');
  database.failStatements(/UPDATE counters/);
  applyAndSelectNext('5');
  expectSelectedCounter('Ana');
});

test('Apply & next is disabled for an entry of 0 in Add mode', async () => {
  await launchOnBoard({ counters });
  openKeypad('Ana');
  pressDigits('0');
  expect(getButton('Apply & next')).toBeDisabled();
});

test('Apply & next is absent on the last counter not yet visited', async () => {
  await launchOnBoard({ counters: ['Ana', 'Ben'] });
  openKeypad('Ben');
  applyAndSelectNext('5');
  pressDigits('5');
  expect(queryButton('Apply & next')).toBeNull();
});

test('Skip is absent in a group of one counter', async () => {
  await launchOnBoard({ counters: ['Ana'] });
  openKeypad('Ana');
  expect(queryButton('Skip')).toBeNull();
});

test('Skip selects the next counter without a change', async () => {
  const services = await launchOnBoard({ counters });
  openKeypad('Ana');
  pressButton('Skip');
  expectSelectedCounter('Ben');
  expect(readStoredScores(services)).toEqual([0, 0, 0]);
});

test('a double press of Apply & next does not skip a counter', async () => {
  await launchOnBoard({ counters });
  openKeypad('Ana');
  applyAndSelectNext('5');
  await advanceTime(200);
  pressButton('Skip');
  expectSelectedCounter('Ben');
});

test('a double press of Apply & next does not close the sheet on the last counter', async () => {
  await launchOnBoard({ counters: ['Ana', 'Ben'] });
  openKeypad('Ana');
  applyAndSelectNext('5');
  pressButton('Apply');
  expectSelectedCounter('Ben');
});

test('Skip works again after the double-press window', async () => {
  await launchOnBoard({ counters });
  openKeypad('Ana');
  applyAndSelectNext('5');
  await advanceTime(350);
  pressButton('Skip');
  expectSelectedCounter('Cy');
});
