import {
  advanceTime,
  getCardLabels,
  launchOnBoard,
  pressButton,
} from '@fivebar/test/support';
import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

const sampleGroup = { counters: ['Ana', 'Ben'] };

async function dragAnaToBottom() {
  const gesture = createGestureController('drag-Ana');
  await act(async () => {
    gesture.begin();
    gesture.activate();
    gesture.update({ translationX: 0, translationY: 2000 });
  });
  await advanceTime(500);
  return gesture;
}

async function finishDrag(action) {
  act(action);
  // The first step delivers the gesture's callback to React, and the second runs the animation.
  await advanceTime(20);
  await advanceTime(500);
}

function getCardTop(counterName) {
  const { transform } = getAnimatedStyle(
    screen.getByTestId(`slot-${counterName}`),
  );
  return transform[1].translateY;
}

test('shifts the other card before the drop', async () => {
  await launchOnBoard(sampleGroup);
  await dragAnaToBottom();
  expect(getCardTop('Ben')).toBe(0);
});

test('moves the card to the slot where it is dropped', async () => {
  await launchOnBoard(sampleGroup);
  const gesture = await dragAnaToBottom();
  await finishDrag(() => gesture.end());
  expect(getCardLabels()).toEqual(['Ben score 0', 'Ana score 0']);
});

test('restores the card to its slot when the system cancels the drag', async () => {
  await launchOnBoard(sampleGroup);
  const gesture = await dragAnaToBottom();
  await finishDrag(() => gesture.cancel());
  expect(getCardTop('Ana')).toBe(0);
});

test('restores the card to its slot when the move cannot be stored', async () => {
  const services = await launchOnBoard(sampleGroup);
  services.database.failStatements(/INTO counters/);
  const gesture = await dragAnaToBottom();
  await finishDrag(() => gesture.end());
  expect(getCardTop('Ana')).toBe(0);
});

test('restores the card to its slot when auto-sort is turned on during the drag', async () => {
  await launchOnBoard(sampleGroup);
  await dragAnaToBottom();
  await finishDrag(() => pressButton('Sort: manual'));
  expect(getCardTop('Ana')).toBe(0);
});
