import {
  createStoreWithGroup,
  pressToastAction,
  readStoredScores,
} from '@fivebar/test/support';

const readDeltas = ({ database }) =>
  database
    .executeSql('SELECT delta FROM score_changes ORDER BY sequence')
    .map(({ delta }) => delta);

async function createTwoCounterStore(sampleGroup = {}) {
  const store = await createStoreWithGroup({
    counters: ['Ana', 'Ben'],
    ...sampleGroup,
  });
  const [anaId, benId] = store.counterIds;
  store.services.haptics.playedEvents.length = 0;
  return { ...store, anaId, benId };
}

describe('tapCounter', () => {
  test('stores each of 100 taps in the same millisecond', async () => {
    const { actions, services, anaId } = await createTwoCounterStore();
    for (let index = 0; index < 100; index++) actions.tapCounter(anaId, 1);
    expect(readStoredScores(services)).toEqual([100, 0]);
  });

  test('commits before it updates the store', async () => {
    const { actions, services, state, anaId } = await createTwoCounterStore();
    const statements = services.database.recordStatements();
    const lastStatements = [];
    state.subscribe(() => lastStatements.push(statements.at(-1).sql));
    actions.tapCounter(anaId, 1);
    expect(lastStatements).toEqual(['COMMIT']);
  });

  test.each([
    [1999, [3]],
    [2000, [1, 1, 1]],
  ])('stores taps %i ms apart as %j', async (intervalMs, expectedDeltas) => {
    const { actions, services, anaId } = await createTwoCounterStore();
    for (let index = 0; index < 3; index++) {
      actions.tapCounter(anaId, 1);
      jest.advanceTimersByTime(intervalMs);
    }
    expect(readDeltas(services)).toEqual(expectedDeltas);
  });

  test('does not merge across a tap on another counter', async () => {
    const { actions, services, anaId, benId } = await createTwoCounterStore();
    [anaId, benId, anaId].forEach((id) => actions.tapCounter(id, 1));
    expect(readDeltas(services)).toEqual([1, 1, 1]);
  });

  test('does not merge across rounds', async () => {
    const { actions, services, anaId } = await createTwoCounterStore({
      tracksRounds: true,
    });
    actions.tapCounter(anaId, 1);
    actions.startNextRound();
    actions.tapCounter(anaId, 1);
    expect(readDeltas(services)).toEqual([1, 1]);
  });

  test('does not merge into a keypad change', async () => {
    const { actions, services, anaId } = await createTwoCounterStore({
      scores: [5],
    });
    actions.tapCounter(anaId, 1);
    expect(readDeltas(services)).toEqual([5, 1]);
  });

  test('does not merge after the clock was set back', async () => {
    const { actions, services, anaId } = await createTwoCounterStore();
    actions.tapCounter(anaId, 1);
    jest.setSystemTime(Date.now() - 3_600_000);
    actions.tapCounter(anaId, 1);
    expect(readDeltas(services)).toEqual([1, 1]);
  });

  test('drops a change whose taps sum to 0', async () => {
    const { actions, services, anaId } = await createTwoCounterStore();
    actions.tapCounter(anaId, 1);
    actions.tapCounter(anaId, -1);
    expect(readDeltas(services)).toEqual([]);
  });

  test('announces the new score', async () => {
    const { actions, services, anaId } = await createTwoCounterStore();
    actions.tapCounter(anaId, -1);
    expect(services.screenReader.announcements).toEqual(['Ana −1']);
  });

  test('applies a failed tap on Retry', async () => {
    const store = await createTwoCounterStore();
    const stopFailing = store.services.database.failStatements(/COMMIT/);
    store.actions.tapCounter(store.anaId, 1);
    stopFailing();
    pressToastAction(store, 'Retry');
    expect(readStoredScores(store.services)).toEqual([1, 0]);
  });
});

describe('haptics', () => {
  test.each([
    [0, 'scoreChanged'],
    [999_999, 'scoreClamped'],
  ])('a tap at %i plays %s', async (score, expectedEvent) => {
    const { actions, services, anaId } = await createTwoCounterStore({
      scores: [score],
    });
    actions.tapCounter(anaId, 1);
    expect(services.haptics.playedEvents).toEqual([expectedEvent]);
  });

  test('none plays when the setting is off', async () => {
    const { actions, services, anaId } = await createTwoCounterStore();
    actions.updateSettings({ haptics: false });
    actions.tapCounter(anaId, 1);
    expect(services.haptics.playedEvents).toEqual([]);
  });

  test('none plays when the score stays the same', async () => {
    const { actions, services, anaId } = await createTwoCounterStore();
    actions.resetCounter(anaId);
    expect(services.haptics.playedEvents).toEqual([]);
  });

  test('a haptic that throws shows no error', async () => {
    const { actions, services, state, anaId } = await createTwoCounterStore();
    jest.spyOn(services.haptics, 'playHaptic').mockImplementation(() => {
      throw new Error('No vibrator');
    });
    expect(actions.tapCounter(anaId, 1)).toBe(true);
    expect(state.getState().toast).toBeNull();
  });
});

describe('applyKeypadEntry', () => {
  test('stores the delta applied after clamping', async () => {
    const { actions, services, anaId } = await createTwoCounterStore({
      scores: [999_990],
    });
    actions.applyKeypadEntry({ counterId: anaId, mode: 'add', amount: 50 });
    expect(readDeltas(services)).toEqual([999_990, 9]);
  });

  test("sets a round's score, not the total, when round is given", async () => {
    const { actions, queries, anaId } = await createTwoCounterStore({
      tracksRounds: true,
      scores: [52],
    });
    actions.startNextRound();
    actions.applyKeypadEntry({ counterId: anaId, mode: 'add', amount: 10 });
    actions.applyKeypadEntry({
      counterId: anaId,
      mode: 'set',
      amount: 25,
      round: 1,
    });
    expect(queries.getCountersWithRounds()[0]).toMatchObject({
      score: 35,
      roundScores: [25, 10],
    });
  });
});

test('resetCounter returns one counter to the initial score', async () => {
  const { actions, services, anaId } = await createTwoCounterStore({
    initialScore: 20,
    scores: [7, 4],
  });
  actions.resetCounter(anaId);
  expect(readStoredScores(services)).toEqual([20, 4]);
});
