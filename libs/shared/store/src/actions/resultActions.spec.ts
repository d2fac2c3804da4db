import {
  createStoreWithGroup,
  playRounds,
  pressToastAction,
  readStoredScores,
  readStoredTables,
  saveResult,
} from '@fivebar/test/support';

const COUNTERS = ['Ana', 'Ben', 'Cy'];

function getLatestEntries({ queries }) {
  const [latestResult] = queries.getResultPage(1);
  return queries.getResult(latestResult.id).entries;
}

const getRanking = (store) =>
  getLatestEntries(store).map(({ rank, counterName }) => [rank, counterName]);

async function createStoreInRoundThree() {
  const store = await createStoreWithGroup({
    counters: ['Ana', 'Ben'],
    tracksRounds: true,
  });
  playRounds(store, [[7, 4], [0, 9], []]);
  return store;
}

describe('resetAllCounters', () => {
  test.each([
    [
      { sortMode: 'manual' },
      [
        [1, 'Ben'],
        [2, 'Ana'],
        [2, 'Cy'],
      ],
    ],
    [
      { sortMode: 'asc' },
      [
        [1, 'Ana'],
        [1, 'Cy'],
        [3, 'Ben'],
      ],
    ],
    [
      { winnerRule: 'lowest' },
      [
        [1, 'Ana'],
        [1, 'Cy'],
        [3, 'Ben'],
      ],
    ],
  ])('ranks scores 4, 7, 4 under %j', async (config, expectedRanking) => {
    const store = await createStoreWithGroup({
      ...config,
      counters: COUNTERS,
      results: [[4, 7, 4]],
    });
    expect(getRanking(store)).toEqual(expectedRanking);
  });

  test('sets every counter to the initial score', async () => {
    const store = await createStoreWithGroup({
      counters: COUNTERS,
      initialScore: 20,
      results: [[4, 7, 4]],
    });
    expect(readStoredScores(store.services)).toEqual([20, 20, 20]);
  });

  test('returns to round 1 with no score changes', async () => {
    const store = await createStoreInRoundThree();
    saveResult(store);
    expect(store.state.getState().board).toMatchObject({
      group: { currentRound: 1 },
      latestChange: null,
    });
  });

  test('keeps the played rounds as snapshots', async () => {
    const store = await createStoreInRoundThree();
    saveResult(store);
    expect(getLatestEntries(store).map((entry) => entry.roundScores)).toEqual([
      [4, 9],
      [7, 0],
    ]);
  });

  test('keeps snapshots when a counter is later renamed or deleted', async () => {
    const store = await createStoreWithGroup({
      counters: COUNTERS,
      results: [[3, 2, 1]],
    });
    const expectedEntries = getLatestEntries(store);
    const [anaId, benId] = store.counterIds;
    const draft = { name: 'Zoe', colorHex: '#000000', emoji: '🔥' };
    store.actions.updateCounter(anaId, draft);
    store.actions.deleteCounter(benId);
    expect(getLatestEntries(store)).toEqual(expectedEntries);
  });

  test('says "Nothing to reset." for a group with no counters', async () => {
    const { actions, state } = await createStoreWithGroup();
    actions.resetAllCounters(jest.fn());
    expect(state.getState().toast.message).toBe('Nothing to reset.');
  });

  test("passes the new result's id to the toast's View", async () => {
    const store = await createStoreWithGroup({ counters: COUNTERS });
    const onViewResult = jest.fn();
    store.actions.resetAllCounters(onViewResult);
    pressToastAction(store, 'View');
    const [result] = store.queries.getResultPage(1);
    expect(onViewResult).toHaveBeenCalledWith(result.id);
  });
});

describe.each([
  ['resetAllCounters', ({ actions }) => actions.resetAllCounters(jest.fn())],
  [
    'deleteCounter',
    ({ actions, counterIds }) => actions.deleteCounter(counterIds[0]),
  ],
  [
    'deleteResult',
    ({ actions, queries }) =>
      actions.deleteResult(queries.getResultPage(1)[0].id),
  ],
])("the toast's Undo after %s", (_actionName, runAction) => {
  async function createStoreWithHistory() {
    const store = await createStoreInRoundThree();
    saveResult(store);
    playRounds(store, [
      [1, 2],
      [3, 4],
    ]);
    return store;
  }

  test('restores the same rows', async () => {
    const store = await createStoreWithHistory();
    const expectedTables = readStoredTables(store.services);
    runAction(store);
    pressToastAction(store, 'Undo');
    expect(readStoredTables(store.services)).toEqual(expectedTables);
  });

  test('is dismissed by a later write', async () => {
    const store = await createStoreWithHistory();
    runAction(store);
    store.actions.tapCounter(store.counterIds[1], 1);
    expect(store.state.getState().toast).toBeNull();
  });
});
