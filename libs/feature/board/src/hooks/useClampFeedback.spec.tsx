import { advanceTime, launchOnBoard, tapPlus } from '@fivebar/test/support';
import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

async function tapAnaAt(score) {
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
  await tapAnaAt(999_999);
  expect(getShakeDistance('Ana')).toBeGreaterThan(0);
  expect(getShakeDistance('Ben')).toBe(0);
});

test('does not shake for the tap that reaches the limit', async () => {
  await tapAnaAt(999_998);
  expect(getShakeDistance('Ana')).toBe(0);
});

test('returns the card to rest', async () => {
  await tapAnaAt(999_999);
  await advanceTime(400);
  expect(getShakeDistance('Ana')).toBe(0);
});
