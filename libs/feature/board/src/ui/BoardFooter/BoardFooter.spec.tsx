import {
  getCardLabels,
  launchOnBoard,
  pressButton,
  relaunchFivebar,
  selectBoardMenuRow,
  tapPlus,
} from '@fivebar/test/support';
import { screen } from '@testing-library/react-native';

const counters = ['Ana', 'Ben'];

describe('Undo', () => {
  it('is disabled at the start of a game', async () => {
    await launchOnBoard({ counters });
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('says what it undid', async () => {
    await launchOnBoard({ counters });
    tapPlus('Ana', 3);
    pressButton('Undo');
    expect(screen.getByText('Undid +3 for Ana')).toBeOnTheScreen();
  });

  it('can be pressed again while its toast shows', async () => {
    await launchOnBoard({ counters, scores: [7, 4] });
    pressButton('Undo');
    pressButton('Undo');
    expect(getCardLabels()).toEqual(['Ana score 0', 'Ben score 0']);
  });

  it('reverts a change from before a relaunch', async () => {
    const services = await launchOnBoard({ counters });
    tapPlus('Ben');
    await relaunchFivebar(services);
    pressButton('Undo');
    expect(getCardLabels()).toEqual(['Ana score 0', 'Ben score 0']);
  });
});

describe('rounds', () => {
  it('are absent by default', async () => {
    await launchOnBoard({ counters });
    expect(screen.queryByRole('button', { name: /round/i })).toBeNull();
  });

  it('advance with one tap on Next round', async () => {
    await launchOnBoard({ counters, tracksRounds: true });
    pressButton('Next round');
    expect(screen.getByRole('button', { name: 'Round 2' })).toBeOnTheScreen();
  });

  it('step back over an empty round on Undo', async () => {
    await launchOnBoard({ counters, tracksRounds: true });
    pressButton('Next round');
    pressButton('Undo');
    pressButton('Back to round 1');
    expect(screen.getByRole('button', { name: 'Round 1' })).toBeOnTheScreen();
  });

  it('open their table from the round', async () => {
    await launchOnBoard({ counters, tracksRounds: true });
    pressButton('Round 1');
    expect(screen.getByRole('radio', { name: 'Rounds' })).toBeChecked();
  });
});

it('Add a counter opens the editor for a new counter', async () => {
  await launchOnBoard({ counters });
  pressButton('Add a counter');
  expect(screen.getByLabelText('Add counter')).toBeOnTheScreen();
});

it('the next tap replaces a toast with the controls', async () => {
  await launchOnBoard({ counters }, { confirmResets: false });
  selectBoardMenuRow('Reset all');
  expect(screen.queryByRole('button', { name: 'Add a counter' })).toBeNull();
  tapPlus('Ana');
  expect(
    screen.getByRole('button', { name: 'Add a counter' }),
  ).toBeOnTheScreen();
});
