import {
  flushPromises,
  launchOnBoard,
  pressButton,
  selectBoardMenuRow,
} from '@fivebar/test/support';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const sampleGroup = { counters: ['Ana', 'Ben'] };
const appStateListeners = new Set();

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

function returnToForeground() {
  act(() => appStateListeners.forEach((listener) => listener('active')));
}

it.each([true, false])(
  'holds the lock on the board only if keepAwake is on: %s',
  async (isEnabled) => {
    const { keepAwake } = await launchOnBoard(sampleGroup, {
      keepAwake: isEnabled,
    });
    expect(keepAwake.isWakeLockHeld).toBe(isEnabled);
  },
);

it.each(['Ana score 0', 'Edit Ana', 'Menu'])(
  'keeps the lock under the sheet of "%s"',
  async (name) => {
    const { keepAwake } = await launchOnBoard(sampleGroup);
    pressButton(name);
    expect(keepAwake.isWakeLockHeld).toBe(true);
  },
);

it.each(['Reset all', 'Duplicate group'])(
  'holds the lock after %s',
  async (label) => {
    const { keepAwake } = await launchOnBoard(sampleGroup, {
      confirmResets: false,
    });
    selectBoardMenuRow(label);
    expect(keepAwake.isWakeLockHeld).toBe(true);
  },
);

it.each(['History', 'Random wheel', 'Back'])(
  'releases the lock after "%s"',
  async (name) => {
    const { keepAwake } = await launchOnBoard(sampleGroup);
    pressButton(name);
    expect(keepAwake.isWakeLockHeld).toBe(false);
  },
);

it('acquires the lock again back on the board', async () => {
  const { keepAwake } = await launchOnBoard(sampleGroup);
  pressButton('History');
  pressButton('Back');
  expect(keepAwake.isWakeLockHeld).toBe(true);
});

it('restores a lock that was lost in the background', async () => {
  const { keepAwake } = await launchOnBoard(sampleGroup);
  keepAwake.isWakeLockHeld = false;
  returnToForeground();
  expect(keepAwake.isWakeLockHeld).toBe(true);
});

it('acquires no lock when History returns to the foreground', async () => {
  const { keepAwake } = await launchOnBoard(sampleGroup);
  pressButton('History');
  returnToForeground();
  expect(keepAwake.isWakeLockHeld).toBe(false);
});

it.each(['acquireWakeLock', 'releaseWakeLock'])(
  'logs a rejection of %s',
  async (methodName) => {
    const { keepAwake, logger } = await launchOnBoard(sampleGroup);
    const error = new Error('The activity is gone');
    jest.spyOn(keepAwake, methodName).mockRejectedValue(error);
    pressButton('History');
    pressButton('Back');
    await flushPromises();
    expect(logger.loggedErrors).toEqual([expect.objectContaining({ error })]);
  },
);
