import {
  getCardLabels,
  launchOnBoard,
  pressButton,
  queryButton,
  tapPlus,
} from '@fivebar/test/support';
import { screen } from '@testing-library/react-native';

const counters = ['Ana', 'Ben', 'Cy'];

test('is absent without a target score', async () => {
  await launchOnBoard({ counters });
  expect(screen.queryByText(/Playing to|reached/)).toBeNull();
});

test('names the target, without Reset all, until it is reached', async () => {
  await launchOnBoard({ counters, targetScore: 500, scores: [499] });
  expect(screen.getByText('Playing to 500')).toBeOnTheScreen();
  expect(queryButton('Reset all')).toBeNull();
});

test('names the counter that counts up to the target', async () => {
  await launchOnBoard({ counters, targetScore: 500, scores: [499] });
  tapPlus('Ana');
  expect(screen.getByText('Ana reached 500')).toBeOnTheScreen();
});

test('names the counter that counts down to the target', async () => {
  await launchOnBoard({
    counters,
    initialScore: 20,
    targetScore: 0,
    scores: [20, 1],
  });
  pressButton('Subtract 1 from Ben');
  expect(screen.getByText('Ben reached 0')).toBeOnTheScreen();
});

test.each([
  [[10, 3, 12], 'Ana and Cy reached 10'],
  [[10, 11, 12], '3 counters reached 10'],
])('for scores %j says "%s"', async (scores, expectedMessage) => {
  await launchOnBoard({ counters, targetScore: 10, scores });
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('lets play continue past the target', async () => {
  await launchOnBoard({ counters, targetScore: 10, scores: [10] });
  tapPlus('Ana');
  expect(getCardLabels()[0]).toBe('Ana score 11');
});

test('starts a new game with Reset all', async () => {
  await launchOnBoard({ counters, targetScore: 10, scores: [10] });
  pressButton('Reset all');
  pressButton('Save & reset');
  expect(getCardLabels()[0]).toBe('Ana score 0');
});
