import {
  advanceTime,
  getAccessibleNames,
  getButton,
  getCardLabels,
  INCLUDE_HIDDEN,
  launchOnBoard,
  pressButton,
  readStoredScores,
  runAccessibilityAction,
  selectBoardMenuRow,
  tapPlus,
} from '@fivebar/test/support';
import { fireEvent, screen } from '@testing-library/react-native';

const counters = ['Ana', 'Ben'];

function getLeaderLabels() {
  return getAccessibleNames('img', { name: / leads$/ });
}

describe('− and +', () => {
  test('+ adds 1 to its own counter', async () => {
    await launchOnBoard({ counters });
    tapPlus('Ana', 3);
    expect(getCardLabels()).toEqual(['Ana score 3', 'Ben score 0']);
  });

  test('− subtracts 1, also below zero', async () => {
    await launchOnBoard({ counters });
    pressButton('Subtract 1 from Ben');
    expect(getCardLabels()).toEqual(['Ana score 0', 'Ben score −1']);
  });

  test('stores 100 fast taps', async () => {
    const services = await launchOnBoard({ counters });
    const plusButton = getButton('Add 1 to Ana');
    for (let tapIndex = 0; tapIndex < 100; tapIndex++)
      fireEvent.press(plusButton);
    expect(readStoredScores(services)).toEqual([100, 0]);
  });

  test('+ at 999,999 keeps the score and plays the warning haptic', async () => {
    const services = await launchOnBoard({ counters, scores: [999_999] });
    tapPlus('Ana');
    expect(getCardLabels()[0]).toBe('Ana score 999,999');
    expect(services.haptics.playedEvents).toEqual(['scoreClamped']);
  });

  test('keeps the score and shows an error when the write fails', async () => {
    const services = await launchOnBoard({ counters });
    services.database.failStatements(/UPDATE counters/);
    tapPlus('Ana');
    expect(getCardLabels()[0]).toBe('Ana score 0');
    expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
  });
});

describe('the running delta', () => {
  test('sums consecutive taps', async () => {
    await launchOnBoard({ counters, scores: [10] });
    tapPlus('Ana', 5);
    expect(screen.getByText('+5')).toBeOnTheScreen();
  });

  test('disappears 2 s after the last tap', async () => {
    await launchOnBoard({ counters });
    tapPlus('Ana');
    await advanceTime(1500);
    tapPlus('Ana');
    await advanceTime(1999);
    expect(screen.getByText('+2')).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.queryByText('+2')).toBeNull();
  });

  test('disappears when its change is undone', async () => {
    await launchOnBoard({ counters });
    tapPlus('Ana');
    pressButton('Undo');
    expect(screen.queryByText('+1')).toBeNull();
  });

  test('disappears on Reset all', async () => {
    await launchOnBoard({ counters }, { confirmResets: false });
    tapPlus('Ana');
    selectBoardMenuRow('Reset all');
    expect(screen.queryByText('+1')).toBeNull();
  });
});

describe('the crown', () => {
  test('marks nobody while all scores are equal', async () => {
    await launchOnBoard({ counters, scores: [4, 4] });
    expect(getLeaderLabels()).toEqual([]);
  });

  test('marks every tied leader', async () => {
    await launchOnBoard({ counters: [...counters, 'Cy'], scores: [4, 1, 4] });
    expect(getLeaderLabels()).toEqual(['Ana leads', 'Cy leads']);
  });

  test('moves with the tap that takes the lead', async () => {
    await launchOnBoard({ counters, scores: [1, 0] });
    tapPlus('Ben', 2);
    expect(getLeaderLabels()).toEqual(['Ben leads']);
  });

  test('marks the lowest score when the lowest wins', async () => {
    await launchOnBoard({ counters, scores: [9, 2], winnerRule: 'lowest' });
    expect(getLeaderLabels()).toEqual(['Ben leads']);
  });
});

describe('the emoji', () => {
  const sampleGroup = { counters: [{ name: 'Ana', emoji: '🦊' }] };

  test.each([
    [true, 1],
    [false, 0],
  ])('with showEmoji %s appears %i times', async (showEmoji, expectedCount) => {
    await launchOnBoard(sampleGroup, { showEmoji });
    expect(screen.queryAllByText('🦊', INCLUDE_HIDDEN)).toHaveLength(
      expectedCount,
    );
  });
});

describe('opening a sheet', () => {
  test.each([
    ['press', 'Ben score 0', 'Change score'],
    ['longPress', 'Ben score 0', 'Edit counter'],
    ['press', 'Edit Ben', 'Edit counter'],
    ['longPress', 'Edit Ben', 'Edit counter'],
  ])('%s on "%s" opens "%s"', async (eventName, name, expectedTitle) => {
    await launchOnBoard({ counters });
    fireEvent(getButton(name), eventName);
    expect(screen.getByLabelText(expectedTitle)).toBeOnTheScreen();
  });
});

test('a screen reader activates +', async () => {
  await launchOnBoard({ counters: ['Ana'] });
  runAccessibilityAction(getButton('Add 1 to Ana'), 'activate');
  expect(getCardLabels()).toEqual(['Ana score 1']);
});

test('a second name pressed before the editor covers the board is ignored', async () => {
  await launchOnBoard({ counters: ['Ana', 'Ben'] });
  const nameButtons = [getButton('Edit Ana'), getButton('Edit Ben')];
  nameButtons.forEach((button) => fireEvent.press(button));
  pressButton('Save');
  expect(getCardLabels()).toEqual(['Ana score 0', 'Ben score 0']);
});
