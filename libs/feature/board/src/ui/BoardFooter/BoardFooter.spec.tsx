import {
  getButton,
  getCardLabels,
  getOption,
  launchOnBoard,
  pressButton,
  queryButton,
  relaunchFivebar,
  selectBoardMenuRow,
  tapPlus,
} from '@fivebar/test/support';
import { screen } from '@testing-library/react-native';

const counters = ['Ana', 'Ben'];

describe('Undo', () => {
  test('is disabled at the start of a game', async () => {
    await launchOnBoard({ counters });
    expect(getButton('Undo')).toBeDisabled();
  });

  test('says what it undid', async () => {
    await launchOnBoard({ counters });
    tapPlus('Ana', 3);
    pressButton('Undo');
    expect(screen.getByText('Undid +3 for Ana')).toBeOnTheScreen();
  });

  test('can be pressed again while its toast shows', async () => {
    await launchOnBoard({ counters, scores: [7, 4] });
    pressButton('Undo');
    pressButton('Undo');
    expect(getCardLabels()).toEqual(['Ana score 0', 'Ben score 0']);
  });

  test('reverts a change from before a relaunch', async () => {
    const services = await launchOnBoard({ counters });
    tapPlus('Ben');
    await relaunchFivebar(services);
    pressButton('Undo');
    expect(getCardLabels()).toEqual(['Ana score 0', 'Ben score 0']);
  });
});

describe('rounds', () => {
  test('are absent by default', async () => {
    await launchOnBoard({ counters });
    expect(queryButton(/round/i)).toBeNull();
  });

  test('advance with one tap on Next round', async () => {
    await launchOnBoard({ counters, tracksRounds: true });
    pressButton('Next round');
    expect(getButton('Round 2')).toBeOnTheScreen();
  });

  test('step back over an empty round on Undo', async () => {
    await launchOnBoard({ counters, tracksRounds: true });
    pressButton('Next round');
    pressButton('Undo');
    pressButton('Back to round 1');
    expect(getButton('Round 1')).toBeOnTheScreen();
  });

  test('open their table from the round', async () => {
    await launchOnBoard({ counters, tracksRounds: true });
    pressButton('Round 1');
    expect(getOption('Rounds')).toBeChecked();
  });
});

test('Add a counter opens the editor for a new counter', async () => {
  await launchOnBoard({ counters });
  pressButton('Add a counter');
  expect(screen.getByLabelText('Add counter')).toBeOnTheScreen();
});

test('the next tap replaces a toast with the controls', async () => {
  await launchOnBoard({ counters }, { confirmResets: false });
  selectBoardMenuRow('Reset all');
  expect(queryButton('Add a counter')).toBeNull();
  tapPlus('Ana');
  expect(getButton('Add a counter')).toBeOnTheScreen();
});
