import {
  advanceTime,
  getCardLabels,
  launchOnBoard,
} from '@fivebar/test/support';
import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function dragAnaToBottom(finalState = State.END) {
  const translationY = 2000;
  act(() =>
    fireGestureHandler(getByGestureTestId('drag-Ana'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, translationY },
      { state: finalState, translationY },
    ]),
  );
  await advanceTime(1000);
}

function getCardTop(counterName) {
  const { transform } = getAnimatedStyle(
    screen.getByTestId(`slot-${counterName}`),
  );
  return transform[1].translateY;
}

it('moves the card to the slot where it is dropped', async () => {
  await launchOnBoard({ counters: ['Ana', 'Ben'] });
  await dragAnaToBottom();
  expect(getCardLabels()).toEqual(['Ben score 0', 'Ana score 0']);
});

it('keeps the order when the system cancels the drag', async () => {
  await launchOnBoard({ counters: ['Ana', 'Ben'] });
  await dragAnaToBottom(State.CANCELLED);
  expect(getCardLabels()).toEqual(['Ana score 0', 'Ben score 0']);
});

it('puts the card back when the move cannot be stored', async () => {
  const services = await launchOnBoard({ counters: ['Ana', 'Ben'] });
  services.database.failStatements(/INTO counters/);
  await dragAnaToBottom();
  expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
  expect(getCardTop('Ana')).toBe(0);
});
