import { readStoredScores, readStoredTables } from '../support';
import {
  ACTIONS_WITHOUT_SQL_WRITES,
  createStoreWithGameInProgress,
  WRITE_CASES,
} from './writeCases';

const WRITE_FAILURE_TOAST = {
  kind: 'error',
  message: "Couldn't save that. Your scores are unchanged.",
};

/** Everything that a failed write must leave unchanged. */
function takeSnapshot({ services, state }) {
  return {
    tables: readStoredTables(services),
    state: { ...state.getState(), toast: null },
    hapticCount: services.haptics.playedEvents.length,
  };
}

async function createPreparedStore(prepare) {
  const store = await createStoreWithGameInProgress();
  await prepare?.(store);
  return store;
}

/** Runs the write once per SQL statement, each time on a new store with that statement failing. */
async function runWithEachFault({ prepare, write }) {
  const faultlessStore = await createPreparedStore(prepare);
  const statements = faultlessStore.services.database.recordStatements();
  write(faultlessStore);
  expect(statements.at(-1).sql).toBe('COMMIT');

  const runs = [];
  for (const failingIndex of statements.keys()) {
    const store = await createPreparedStore(prepare);
    const snapshotBefore = takeSnapshot(store);
    let statementIndex = 0;
    store.services.database.interceptStatements(({ sql }) => {
      if (statementIndex++ === failingIndex) {
        throw new Error(`Injected fault: sql=${sql}`);
      }
    });
    write(store);
    runs.push({ store, snapshotBefore });
  }
  return runs;
}

test('every action that writes has a fault case', async () => {
  const { actions } = await createStoreWithGameInProgress();
  const coveredActions = WRITE_CASES.map(({ title }) => title.split(' ')[0]);
  expect(new Set([...coveredActions, ...ACTIONS_WITHOUT_SQL_WRITES])).toEqual(
    new Set(Object.keys(actions)),
  );
});

describe.each(WRITE_CASES)(
  'when any statement of $title fails',
  (writeCase) => {
    test('the database and the store are unchanged', async () => {
      for (const { store, snapshotBefore } of await runWithEachFault(
        writeCase,
      )) {
        expect(takeSnapshot(store)).toEqual(snapshotBefore);
      }
    });

    test('the user is told', async () => {
      for (const { store } of await runWithEachFault(writeCase)) {
        expect(store.state.getState().toast).toMatchObject(WRITE_FAILURE_TOAST);
      }
    });

    test('the next attempt succeeds', async () => {
      for (const { store, snapshotBefore } of await runWithEachFault(
        writeCase,
      )) {
        const [retryAction] = store.state.getState().toast.actions;
        if (retryAction) retryAction.onPress();
        else writeCase.write(store);
        expect(store.state.getState().commitCount).toBe(
          snapshotBefore.state.commitCount + 1,
        );
      }
    });
  },
);

describe.each([
  [
    'a tap',
    ({ actions, counterId }) => {
      jest.advanceTimersByTime(5000);
      return actions.tapCounter(counterId, 1);
    },
  ],
  ['Reset all', ({ actions }) => actions.resetAllCounters(jest.fn())],
])('when %s meets a full database', (_description, write) => {
  async function writeUntilFull() {
    const store = await createStoreWithGameInProgress();
    // SQLite raises a limit below the current size to the current size.
    store.services.database.executeSql('PRAGMA max_page_count = 1');
    for (let attempt = 0; attempt < 1000; attempt++) {
      const snapshotBefore = takeSnapshot(store);
      if (!write(store)) return { store, snapshotBefore };
    }
    throw new Error('Database not full after 1000 writes');
  }

  test('the database and the store are unchanged', async () => {
    const { store, snapshotBefore } = await writeUntilFull();
    expect(takeSnapshot(store)).toEqual(snapshotBefore);
  });

  test("the user is told, and SQLite's error is logged", async () => {
    const { store } = await writeUntilFull();
    expect(store.state.getState().toast).toMatchObject(WRITE_FAILURE_TOAST);
    expect(store.services.logger.loggedErrors[0].error.message).toMatch(/full/);
  });

  test('the write succeeds once there is space', async () => {
    const { store } = await writeUntilFull();
    store.services.database.executeSql('PRAGMA max_page_count = 100000');
    expect(write(store)).toBe(true);
  });
});

test('a failed ROLLBACK does not let a later write commit the failed one', async () => {
  const store = await createStoreWithGameInProgress();
  const expectedScores = readStoredScores(store.services);
  const stopFailing = store.services.database.failStatements(/COMMIT|ROLLBACK/);
  store.actions.tapCounter(store.counterId, 1);
  stopFailing();
  store.actions.setSortMode('asc');
  expect(readStoredScores(store.services)).toEqual(expectedScores);
});
