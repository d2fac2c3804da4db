import { createStoreWithGroup, createTestStore } from '../support';

// A scan of a subquery's bounded rows is allowed; a scan of a table is not.
const TABLE_SCAN_PATTERN =
  /^SCAN (counter_groups|counters|score_changes|results|result_entries)\b/;

const tapTwice = ({ actions, counterIds }) => {
  actions.tapCounter(counterIds[0], 1);
  actions.tapCounter(counterIds[0], 1);
};

const HOT_PATHS = [
  ['launching to a board', ({ services }) => createTestStore(services)],
  ['a tap', tapTwice],
  ['undo', ({ actions }) => actions.undoLatestStep()],
  ['a page of History', ({ queries }) => queries.getResultPage(30)],
  ['a page of the Score log', ({ queries }) => queries.getScoreChangePage(30)],
];

const GROUP_PATHS = [
  ['standings', ({ queries }) => queries.getStandings()],
  ['the rounds table', ({ queries }) => queries.getCountersWithRounds()],
  ['Reset all', ({ actions }) => actions.resetAllCounters(jest.fn())],
  [
    'deleting a counter',
    ({ actions, counterIds }) => actions.deleteCounter(counterIds[0]),
  ],
];

/** Runs runPath on a group with rowCount counters, results and score changes. */
async function recordPath(runPath, rowCount) {
  const scores = Array.from({ length: rowCount }, (_, index) => index + 1);
  const store = await createStoreWithGroup({
    counters: scores.map(String),
    results: scores.map(() => scores),
    scores,
  });
  const { database } = store.services;
  const statements = database.recordStatements();
  await runPath(store);
  const planSteps = statements
    .filter(({ sql }) => /^(SELECT|UPDATE|DELETE|WITH)/.test(sql))
    .flatMap(({ sql, parameters }) =>
      database.executeSql(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    )
    .map(({ detail }) => detail);
  return { statementCount: statements.length, planSteps };
}

describe.each([...HOT_PATHS, ...GROUP_PATHS])('%s', (_description, runPath) => {
  test('searches an index and scans no table', async () => {
    const { planSteps } = await recordPath(runPath, 3);
    expect(planSteps).toContainEqual(expect.stringMatching(/^SEARCH/));
    expect(planSteps).not.toContainEqual(
      expect.stringMatching(TABLE_SCAN_PATTERN),
    );
  });

  test('runs as many statements for 20 rows as for 3', async () => {
    const smallRun = await recordPath(runPath, 3);
    const largeRun = await recordPath(runPath, 20);
    expect(largeRun.statementCount).toBe(smallRun.statementCount);
  });
});

test.each(HOT_PATHS)(
  '%s sorts no rows outside an index',
  async (_description, runPath) => {
    const { planSteps } = await recordPath(runPath, 3);
    expect(planSteps).not.toContainEqual(expect.stringMatching(/TEMP B-TREE/));
  },
);
