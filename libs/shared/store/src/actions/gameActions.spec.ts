import { MAX_ROUND } from '@fivebar/shared-domain';
import {
  createStoreWithGroup,
  createTestStore,
  getToastMessage,
  playRounds,
  readStoredScores,
} from '@fivebar/test/support';
import fc from 'fast-check';

const getCurrentRound = ({ state }) =>
  state.getState().board.group.currentRound;

describe('undoLatestStep', () => {
  test('reverts only the latest change', async () => {
    const store = await createStoreWithGroup({
      counters: ['Ana', 'Ben'],
      scores: [7, 4],
    });
    store.actions.undoLatestStep();
    expect(readStoredScores(store.services)).toEqual([7, 0]);
  });

  test('names the delta and the counter', async () => {
    const store = await createStoreWithGroup({
      counters: ['Ana'],
      scores: [-15],
    });
    store.actions.undoLatestStep();
    expect(getToastMessage(store)).toBe('Undid −15 for Ana');
  });

  test('names a reset', async () => {
    const store = await createStoreWithGroup({
      counters: ['Ana'],
      scores: [7],
    });
    store.actions.resetCounter(store.counterIds[0]);
    store.actions.undoLatestStep();
    expect(getToastMessage(store)).toBe('Undid reset for Ana');
  });

  test('does nothing at the start of the game', async () => {
    const store = await createStoreWithGroup({ counters: ['Ana'] });
    expect(store.actions.undoLatestStep()).toBe(false);
  });

  test('reverts a change made before a relaunch', async () => {
    const { services } = await createStoreWithGroup({
      counters: ['Ana'],
      scores: [7],
    });
    const relaunchedStore = await createTestStore(services);
    relaunchedStore.actions.undoLatestStep();
    expect(readStoredScores(services)).toEqual([0]);
  });

  test('steps back over an empty round before it reverts a change', async () => {
    const store = await createStoreWithGroup({
      counters: ['Ana'],
      tracksRounds: true,
    });
    playRounds(store, [[7], []]);
    store.actions.undoLatestStep();
    expect(getCurrentRound(store)).toBe(1);
    expect(readStoredScores(store.services)).toEqual([7]);
  });

  test('reverts a correction of an earlier round before it steps back', async () => {
    const store = await createStoreWithGroup({
      counters: ['Ana'],
      tracksRounds: true,
    });
    const [counterId] = store.counterIds;
    playRounds(store, [[7], []]);
    store.actions.applyKeypadEntry({
      counterId,
      mode: 'set',
      amount: 9,
      round: 1,
    });
    store.actions.undoLatestStep();
    expect(getCurrentRound(store)).toBe(2);
    expect(readStoredScores(store.services)).toEqual([7]);
  });

  test('restores every score after any changes, clamped ones included', async () => {
    const amount = fc.oneof(fc.integer({ min: 1, max: 9 }), fc.nat(9_999_999));
    const change = fc.record({
      counterIndex: fc.nat(2),
      kind: fc.constantFrom('tap', 'reset', 'add', 'subtract', 'set'),
      amount,
    });

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(0, 20, 999_999, -999_999),
        fc.array(change, { maxLength: 30 }),
        async (initialScore, changes) => {
          const { actions, services, counterIds } = await createStoreWithGroup({
            counters: ['Ana', 'Ben', 'Cy'],
            initialScore,
          });
          for (const { counterIndex, kind, amount } of changes) {
            const counterId = counterIds[counterIndex];
            if (kind === 'tap') actions.tapCounter(counterId, amount % 2 || -1);
            else if (kind === 'reset') actions.resetCounter(counterId);
            else actions.applyKeypadEntry({ counterId, mode: kind, amount });
          }
          changes.forEach(() => actions.undoLatestStep());
          expect(readStoredScores(services)).toEqual(
            counterIds.map(() => initialScore),
          );
        },
      ),
    );
  });
});

test('startNextRound refuses a round past the limit, with the limit', async () => {
  const store = await createStoreWithGroup({ tracksRounds: true });
  for (let round = 1; round <= MAX_ROUND; round++) {
    store.actions.startNextRound();
  }
  expect(getToastMessage(store)).toBe('A game can have up to 999 rounds.');
});
