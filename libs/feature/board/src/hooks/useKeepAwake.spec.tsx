import {
  flushPromises,
  getCardLabels,
  launchOnBoard,
  NATIVE_ERROR,
  NATIVE_FAILURES,
  pressButton,
  selectBoardMenuRow,
  simulateAppState,
  tapPlus,
} from '@fivebar/test/support';

const sampleGroup = { counters: ['Ana', 'Ben'] };

test.each([true, false])(
  'holds the lock on the board only if keepAwake is on: %s',
  async (isEnabled) => {
    const { keepAwake } = await launchOnBoard(sampleGroup, {
      keepAwake: isEnabled,
    });
    expect(keepAwake.isWakeLockHeld).toBe(isEnabled);
  },
);

test.each(['Ana score 0', 'Edit Ana', 'Menu'])(
  'keeps the lock under the sheet of "%s"',
  async (name) => {
    const { keepAwake } = await launchOnBoard(sampleGroup);
    pressButton(name);
    expect(keepAwake.isWakeLockHeld).toBe(true);
  },
);

test.each(['Reset all', 'Duplicate group'])(
  'holds the lock after %s',
  async (label) => {
    const { keepAwake } = await launchOnBoard(sampleGroup, {
      confirmResets: false,
    });
    selectBoardMenuRow(label);
    expect(keepAwake.isWakeLockHeld).toBe(true);
  },
);

test('keeps the lock under the Reset all dialog', async () => {
  const { keepAwake } = await launchOnBoard(sampleGroup);
  selectBoardMenuRow('Reset all');
  expect(keepAwake.isWakeLockHeld).toBe(true);
});

test.each(['History', 'Random wheel', 'Back'])(
  'releases the lock after "%s"',
  async (name) => {
    const { keepAwake } = await launchOnBoard(sampleGroup);
    pressButton(name);
    expect(keepAwake.isWakeLockHeld).toBe(false);
  },
);

test('acquires the lock again back on the board', async () => {
  const { keepAwake } = await launchOnBoard(sampleGroup);
  pressButton('History');
  pressButton('Back');
  expect(keepAwake.isWakeLockHeld).toBe(true);
});

test('restores a lock that was lost in the background', async () => {
  const returnToForeground = simulateAppState();
  const { keepAwake } = await launchOnBoard(sampleGroup);
  keepAwake.isWakeLockHeld = false;
  returnToForeground();
  expect(keepAwake.isWakeLockHeld).toBe(true);
});

test('acquires no lock when History returns to the foreground', async () => {
  const returnToForeground = simulateAppState();
  const { keepAwake } = await launchOnBoard(sampleGroup);
  pressButton('History');
  returnToForeground();
  expect(keepAwake.isWakeLockHeld).toBe(false);
});

describe.each(['acquireWakeLock', 'releaseWakeLock'])(
  'when %s',
  (methodName) => {
    async function reopenBoardWithFailure(failCall) {
      const services = await launchOnBoard(sampleGroup);
      jest.spyOn(services.keepAwake, methodName).mockImplementation(failCall);
      pressButton('History');
      pressButton('Back');
      await flushPromises();
      return services;
    }

    test.each(NATIVE_FAILURES)(
      '%s, the error is logged',
      async (_failureKind, failCall) => {
        const { logger } = await reopenBoardWithFailure(failCall);
        expect(logger.loggedErrors).toMatchObject([{ error: NATIVE_ERROR }]);
      },
    );

    test.each(NATIVE_FAILURES)(
      '%s, the board still keeps score',
      async (_failureKind, failCall) => {
        await reopenBoardWithFailure(failCall);
        tapPlus('Ana');
        expect(getCardLabels()).toEqual(['Ana score 1', 'Ben score 0']);
      },
    );
  },
);
