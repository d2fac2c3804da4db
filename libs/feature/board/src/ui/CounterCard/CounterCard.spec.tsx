import {
  advanceTime,
  getCardLabels,
  launchOnBoard,
  pressButton,
  readStoredScores,
  selectBoardMenuRow,
  tapPlus,
} from '@fivebar/test/support';
import { fireEvent, screen } from '@testing-library/react-native';

const counters = ['Ana', 'Ben'];

function getLeaderLabels() {
  return screen
    .queryAllByRole('img', { name: / leads$/ })
    .map(({ props }) => props['aria-label']);
}

describe('− and +', () => {
  it('+ adds 1 to its own counter', async () => {
    await launchOnBoard({ counters });
    tapPlus('Ana', 3);
    expect(getCardLabels()).toEqual(['Ana score 3', 'Ben score 0']);
  });

  it('− subtracts 1, also below zero', async () => {
    await launchOnBoard({ counters });
    pressButton('Subtract 1 from Ben');
    expect(getCardLabels()).toEqual(['Ana score 0', 'Ben score −1']);
  });

  it('stores 100 fast taps', async () => {
    const services = await launchOnBoard({ counters });
    const plusButton = screen.getByRole('button', { name: 'Add 1 to Ana' });
    for (let tapIndex = 0; tapIndex < 100; tapIndex++)
      fireEvent.press(plusButton);
    expect(readStoredScores(services)).toEqual([100, 0]);
  });

  it('+ at 999,999 keeps the score and plays the warning haptic', async () => {
    const services = await launchOnBoard({ counters, scores: [999_999] });
    tapPlus('Ana');
    expect(getCardLabels()[0]).toBe('Ana score 999,999');
    expect(services.haptics.playedEvents).toEqual(['scoreClamped']);
  });

  it('keeps the score and shows an error when the write fails', async () => {
    const services = await launchOnBoard({ counters });
    services.database.failStatements(/UPDATE counters/);
    tapPlus('Ana');
    expect(getCardLabels()[0]).toBe('Ana score 0');
    expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
  });
});

describe('the running delta', () => {
  it('sums consecutive taps', async () => {
    await launchOnBoard({ counters, scores: [10] });
    tapPlus('Ana', 5);
    expect(screen.getByText('+5')).toBeOnTheScreen();
  });

  it('disappears 2 s after the last tap', async () => {
    await launchOnBoard({ counters });
    tapPlus('Ana');
    await advanceTime(1500);
    tapPlus('Ana');
    await advanceTime(1999);
    expect(screen.getByText('+2')).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.queryByText('+2')).toBeNull();
  });

  it('disappears when its change is undone', async () => {
    await launchOnBoard({ counters });
    tapPlus('Ana');
    pressButton('Undo');
    expect(screen.queryByText('+1')).toBeNull();
  });

  it('disappears on Reset all', async () => {
    await launchOnBoard({ counters }, { confirmResets: false });
    tapPlus('Ana');
    selectBoardMenuRow('Reset all');
    expect(screen.queryByText('+1')).toBeNull();
  });
});

describe('the crown', () => {
  it('marks nobody while all scores are equal', async () => {
    await launchOnBoard({ counters, scores: [4, 4] });
    expect(getLeaderLabels()).toEqual([]);
  });

  it('marks every tied leader', async () => {
    await launchOnBoard({ counters: [...counters, 'Cy'], scores: [4, 1, 4] });
    expect(getLeaderLabels()).toEqual(['Ana leads', 'Cy leads']);
  });

  it('moves with the tap that takes the lead', async () => {
    await launchOnBoard({ counters, scores: [1, 0] });
    tapPlus('Ben', 2);
    expect(getLeaderLabels()).toEqual(['Ben leads']);
  });

  it('marks the lowest score when the lowest wins', async () => {
    await launchOnBoard({ counters, scores: [9, 2], winnerRule: 'lowest' });
    expect(getLeaderLabels()).toEqual(['Ben leads']);
  });
});

describe('the emoji', () => {
  const sampleGroup = { counters: [{ name: 'Ana', emoji: '🦊' }] };

  it.each([
    [true, 1],
    [false, 0],
  ])('with showEmoji %s appears %i times', async (showEmoji, expectedCount) => {
    await launchOnBoard(sampleGroup, { showEmoji });
    expect(
      screen.queryAllByText('🦊', { includeHiddenElements: true }),
    ).toHaveLength(expectedCount);
  });
});

describe('opening a sheet', () => {
  it.each([
    ['press', 'Ben score 0', 'Change score'],
    ['accessibilityAction', 'Ben score 0', 'Change score'],
    ['longPress', 'Ben score 0', 'Edit counter'],
    ['press', 'Edit Ben', 'Edit counter'],
    ['longPress', 'Edit Ben', 'Edit counter'],
  ])('%s on "%s" opens "%s"', async (eventName, name, expectedTitle) => {
    await launchOnBoard({ counters });
    fireEvent(screen.getByRole('button', { name }), eventName);
    expect(screen.getByLabelText(expectedTitle)).toBeOnTheScreen();
  });
});
