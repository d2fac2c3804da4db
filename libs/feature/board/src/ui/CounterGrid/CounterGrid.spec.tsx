import {
  advanceTime,
  getButton,
  getCardLabels,
  launchOnBoard,
  pressButton,
  queryButton,
  relaunchFivebar,
  runAccessibilityAction,
  tapPlus,
} from '@fivebar/test/support';
import { fireEvent, screen } from '@testing-library/react-native';

const counters = ['Ana', 'Ben', 'Cy'];

function getCardNames() {
  return getCardLabels().map((label) => label.split(' score ')[0]);
}

function getHandle(counterName) {
  return getButton(`Reorder ${counterName}`);
}

describe('the sort chip', () => {
  test('sorts high to low at once', async () => {
    await launchOnBoard({ counters, scores: [1, 3, 2] });
    pressButton('Sort: manual');
    expect(getCardNames()).toEqual(['Ben', 'Cy', 'Ana']);
  });

  test('keeps tied cards in position order from low to high', async () => {
    await launchOnBoard({ counters, scores: [20, 20, 10], sortMode: 'desc' });
    pressButton('Sort: high to low');
    expect(getCardNames()).toEqual(['Cy', 'Ana', 'Ben']);
  });

  test('returns to the unchanged manual order', async () => {
    await launchOnBoard({ counters, scores: [2, 3, 1], sortMode: 'asc' });
    pressButton('Sort: low to high');
    expect(getCardNames()).toEqual(counters);
  });
});

describe('auto-sort', () => {
  const sampleGroup = {
    counters: ['Ana', 'Ben'],
    scores: [5, 4],
    sortMode: 'desc',
  };

  function fireTouch(eventName, identifier = 0) {
    fireEvent(getButton('Edit Ana'), eventName, {
      nativeEvent: { changedTouches: [{ identifier }] },
    });
  }

  test('changes the score at once and keeps the order during taps', async () => {
    await launchOnBoard(sampleGroup);
    tapPlus('Ben', 4);
    expect(getCardLabels()).toEqual(['Ana score 5', 'Ben score 8']);
  });

  test('reorders 700 ms after the last tap', async () => {
    await launchOnBoard(sampleGroup);
    tapPlus('Ben', 2);
    await advanceTime(600);
    tapPlus('Ben');
    await advanceTime(699);
    expect(getCardNames()).toEqual(['Ana', 'Ben']);
    await advanceTime(1);
    expect(getCardNames()).toEqual(['Ben', 'Ana']);
  });

  test('keeps the order while a touch is active', async () => {
    await launchOnBoard(sampleGroup);
    tapPlus('Ben', 2);
    fireTouch('touchStart');
    await advanceTime(3000);
    expect(getCardNames()).toEqual(['Ana', 'Ben']);
  });

  test('keeps the order when only one of two touches ends', async () => {
    await launchOnBoard(sampleGroup);
    fireTouch('touchStart', 0);
    fireTouch('touchStart', 1);
    tapPlus('Ben', 2);
    fireTouch('touchEnd', 1);
    await advanceTime(3000);
    expect(getCardNames()).toEqual(['Ana', 'Ben']);
  });

  test.each(['touchEnd', 'touchCancel'])(
    'reorders 700 ms after %s',
    async (eventName) => {
      await launchOnBoard(sampleGroup);
      tapPlus('Ben', 2);
      fireTouch('touchStart');
      fireTouch(eventName);
      await advanceTime(700);
      expect(getCardNames()).toEqual(['Ben', 'Ana']);
    },
  );

  test('reorders at once after a Keypad entry', async () => {
    await launchOnBoard(sampleGroup);
    pressButton('Ben score 4');
    pressButton('Quick value 25');
    expect(getCardNames()).toEqual(['Ben', 'Ana']);
  });

  test('reorders at once after Undo', async () => {
    await launchOnBoard(sampleGroup);
    tapPlus('Ben', 2);
    await advanceTime(700);
    pressButton('Undo');
    expect(getCardNames()).toEqual(['Ana', 'Ben']);
  });

  test('has no drag handles', async () => {
    await launchOnBoard(sampleGroup);
    expect(queryButton(/^Reorder/)).toBeNull();
  });
});

describe("the handle's accessibility actions", () => {
  test('Move up swaps a card with the previous one', async () => {
    await launchOnBoard({ counters });
    runAccessibilityAction(getHandle('Cy'), 'Move up');
    expect(getCardNames()).toEqual(['Ana', 'Cy', 'Ben']);
  });

  test('Move down stores the new order', async () => {
    const services = await launchOnBoard({ counters });
    runAccessibilityAction(getHandle('Ana'), 'Move down');
    await relaunchFivebar(services);
    expect(getCardNames()).toEqual(['Ben', 'Ana', 'Cy']);
  });

  test.each([
    ['Ana', 'Move down'],
    ['Cy', 'Move up'],
  ])('%s, at an end of the board, offers only %s', async (name, label) => {
    await launchOnBoard({ counters });
    expect(getHandle(name).props.accessibilityActions).toEqual([
      { name: label, label },
    ]);
  });
});

describe('a board of 500 counters', () => {
  const sampleGroup = {
    counters: Array.from({ length: 500 }, (_, index) => `Team ${index}`),
  };

  test('mounts only the cards near the viewport', async () => {
    await launchOnBoard(sampleGroup);
    expect(getCardNames()).toEqual(sampleGroup.counters.slice(0, 10));
  });

  test('mounts the last card when scrolled to the end', async () => {
    await launchOnBoard(sampleGroup);
    fireEvent.scroll(screen.getByTestId('counter-grid'), {
      nativeEvent: { contentOffset: { y: 63_400 } },
    });
    expect(getCardNames().at(-1)).toBe('Team 499');
  });
});
