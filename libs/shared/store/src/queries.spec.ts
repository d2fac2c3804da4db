import {
  addSampleGroup,
  createStoreWithGroup,
  saveResult,
} from '@fivebar/test/support';

function readAllPages(getPage) {
  const rows = [];
  for (let page = getPage(3); page.length > 0; page = getPage(3, page.at(-1))) {
    rows.push(...page);
  }
  return rows;
}

test('getGroupSummaries lists the most recently updated group first', async () => {
  const store = await createStoreWithGroup({ counters: ['Ana'] });
  addSampleGroup(store, { name: 'Hearts' });
  jest.advanceTimersByTime(1);
  store.actions.openGroup(store.groupId);
  store.actions.tapCounter(store.counterIds[0], 1);
  expect(store.queries.getGroupSummaries()).toMatchObject([
    { name: 'Rummy' },
    { name: 'Hearts' },
  ]);
});

test('getResultPage returns each result once when savedAt is tied', async () => {
  const store = await createStoreWithGroup({ counters: ['Ana'] });
  for (let index = 0; index < 8; index++) saveResult(store);
  expect(readAllPages(store.queries.getResultPage)).toEqual(
    store.queries.getResultPage(8),
  );
});

test('getScoreChangePage continues newest first across pages', async () => {
  const { queries } = await createStoreWithGroup({
    counters: [...'ABCDE'],
    scores: [1, 2, 3, 4, 5],
  });
  const changes = readAllPages(queries.getScoreChangePage);
  expect(changes.map(({ delta }) => delta)).toEqual([5, 4, 3, 2, 1]);
});

describe('getStandings', () => {
  const counters = ['Ana', 'Ben'];
  const results = [
    [10, 4],
    [3, 3],
    [8, 5],
  ];

  test('totals wins, games, average and best score by name', async () => {
    const { queries } = await createStoreWithGroup({ counters, results });
    expect(queries.getStandings()).toMatchObject([
      {
        name: 'Ana',
        winCount: 3,
        gameCount: 3,
        averageScore: 7,
        bestScore: 10,
      },
      { name: 'Ben', winCount: 1, gameCount: 3, averageScore: 4, bestScore: 5 },
    ]);
  });

  test('takes the lowest score as best when the lowest wins', async () => {
    const { queries } = await createStoreWithGroup({
      counters,
      results,
      winnerRule: 'lowest',
    });
    expect(queries.getStandings()[0]).toMatchObject({
      name: 'Ben',
      bestScore: 3,
    });
  });

  test('counts a game once for two entries with one name', async () => {
    const { queries } = await createStoreWithGroup({
      counters: ['Ana', 'Ana'],
      results: [[5, 5]],
    });
    expect(queries.getStandings()).toMatchObject([
      { winCount: 1, gameCount: 1 },
    ]);
  });
});

test('getRecentNames lists names that the open group lacks, newest first', async () => {
  const store = await createStoreWithGroup({
    counters: ['Ana', 'Ben', { name: 'Cy', emoji: '🦊' }],
  });
  jest.advanceTimersByTime(1);
  addSampleGroup(store, { counters: [{ name: 'Cy', emoji: '🐝' }] });
  addSampleGroup(store, { counters: ['Ben'] });
  expect(store.queries.getRecentNames()).toEqual([
    { name: 'Cy', emoji: '🐝' },
    { name: 'Ana', emoji: null },
  ]);
});
