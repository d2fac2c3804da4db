import {
  advanceTime,
  launchOnBoard,
  pressButton,
  selectBoardMenuRow,
} from '@fivebar/test/support';
import { screen } from '@testing-library/react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

const queryShield = () => screen.queryByTestId('tap-shield');

describe.each([
  [
    'a sheet closes',
    () => pressButton('Ana score 0'),
    () => pressButton('Close'),
  ],
  [
    'a dialog closes',
    () => selectBoardMenuRow('Reset all'),
    () => pressButton('Cancel'),
  ],
  ['a dialog opens', () => pressButton('Menu'), () => pressButton('Reset all')],
  ['a screen opens', () => {}, () => pressButton('History')],
])('after %s', (_description, prepare, changeFrontLayer) => {
  beforeEach(async () => {
    await launchOnBoard({ counters: ['Ana'] });
    prepare();
    await advanceTime(1000);
    changeFrontLayer();
  });

  test('the route is shielded from a second tap', async () => {
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS - 1);
    expect(queryShield()).toBeOnTheScreen();
  });

  test('the route takes touches after the double-tap timeout', async () => {
    await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
    expect(queryShield()).toBeNull();
  });
});

test('a tap on + mounts no shield', async () => {
  await launchOnBoard({ counters: ['Ana'] });
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  pressButton('Add 1 to Ana');
  expect(queryShield()).toBeNull();
});
