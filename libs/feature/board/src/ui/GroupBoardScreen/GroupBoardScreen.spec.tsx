import { getButton, launchOnBoard, pressButton } from '@fivebar/test/support';
import { screen } from '@testing-library/react-native';

test("has the group's name as its title", async () => {
  await launchOnBoard({ name: 'Hearts' });
  expect(screen.getByRole('heading', { name: 'Hearts' })).toBeOnTheScreen();
});

test('disables the wheel with one counter', async () => {
  await launchOnBoard({ counters: ['Ana'] });
  expect(getButton('Random wheel')).toBeDisabled();
});

test('opens the wheel with two counters', async () => {
  await launchOnBoard({ counters: ['Ana', 'Ben'] });
  pressButton('Random wheel');
  expect(getButton('Spin')).toBeOnTheScreen();
});

test('opens History', async () => {
  await launchOnBoard({ counters: ['Ana'] });
  pressButton('History');
  expect(screen.getByText('No saved results yet.')).toBeOnTheScreen();
});

describe('without counters', () => {
  test.each([
    ['Add a counter', 'Add counter'],
    ['Add several', 'Add several'],
  ])('"%s" opens the sheet "%s"', async (label, expectedTitle) => {
    await launchOnBoard({ counters: [] });
    pressButton(label);
    expect(
      screen.getByRole('heading', { name: expectedTitle }),
    ).toBeOnTheScreen();
  });

  test('shows the empty state after the last counter is deleted', async () => {
    await launchOnBoard({ counters: ['Ana'] });
    pressButton('Edit Ana');
    pressButton('Delete');
    expect(screen.getByText('No counters yet')).toBeOnTheScreen();
  });
});
