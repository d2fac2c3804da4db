import {
  advanceTime,
  launchOnBoard,
  openKeypad,
  pressButton,
  tapPlus,
} from '@fivebar/test/support';
import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

async function tapPlusAtScore(score) {
  await launchOnBoard({ counters: ['Ana', 'Ben'], scores: [score] });
  tapPlus('Ana');
  await advanceTime(100);
}

function getShakeDistance(counterName) {
  const { transform } = getAnimatedStyle(
    screen.getByTestId(`card-${counterName}`),
  );
  return Math.abs(transform[0].translateX);
}

test('shakes only the card whose score is clamped', async () => {
  await tapPlusAtScore(999_999);
  expect(getShakeDistance('Ana')).toBeGreaterThan(0);
  expect(getShakeDistance('Ben')).toBe(0);
});

test('does not shake for the tap that reaches the limit', async () => {
  await tapPlusAtScore(999_998);
  expect(getShakeDistance('Ana')).toBe(0);
});

test('ends the shake at offset 0', async () => {
  await tapPlusAtScore(999_999);
  await advanceTime(400);
  expect(getShakeDistance('Ana')).toBe(0);
});

test('shakes the card after Keypad Add 50 at 999,990', async () => {
  await launchOnBoard({ counters: ['Ana', 'Ben'], scores: [999_990] });
  openKeypad('Ana');
  pressButton('Quick value 50');
  await advanceTime(100);
  expect(getShakeDistance('Ana')).toBeGreaterThan(0);
});
