import { getScoredCounters } from '@fivebar/shared-store';
import { createFakeRandomSource, createFakeServices } from '../fakes';
import { createTestStore } from '../support';
import { APP_ACTIONS, COUNTER_ACTIONS, GROUP_ACTIONS } from './randomActions';
import * as model from './referenceModel';

const ACTION_COUNT_PER_SEED = 3000;
const SEEDS = [1, 2, 3, 4];

// Actions not listed have weight 1.
const ACTION_WEIGHTS = {
  tapCounter: 12,
  applyKeypadEntry: 8,
  undoLatestStep: 5,
  addCounter: 4,
  startNextRound: 3,
  resetAllCounters: 2,
  createGroup: 2,
};

function listWeightedActions(actions) {
  return Object.entries(actions).flatMap(([name, action]) =>
    new Array(ACTION_WEIGHTS[name] ?? 1).fill(action),
  );
}

/** Returns the group as the model predicts it, in the shape that readStoredGroup returns. */
function getExpectedGroup(group) {
  const { counters, steps: _steps, results, ...config } = group;
  return {
    group: { ...config, currentRound: model.getCurrentRound(group) },
    counters: counters.map((counter, position) => ({
      ...counter,
      position,
      score: model.getScore(group, counter),
    })),
    changes: model
      .getChanges(group)
      .map(({ timeMs: _timeMs, ...change }) => change),
    entries: results.flat(),
  };
}

function readStoredGroup({ executeSql }, groupId) {
  const selectRows = (sql) => executeSql(sql, [groupId]);
  const [group] = selectRows('SELECT * FROM counter_groups WHERE id = ?');
  return {
    group: { ...group, tracksRounds: group.tracksRounds === 1 },
    counters: selectRows(
      'SELECT * FROM counters WHERE groupId = ? ORDER BY position',
    ),
    changes: selectRows(
      'SELECT * FROM score_changes WHERE groupId = ? ORDER BY sequence',
    ),
    entries: selectRows(
      `SELECT * FROM results JOIN result_entries ON resultId = results.id
       WHERE groupId = ? ORDER BY savedAt, position`,
    ),
  };
}

function expectGroupToMatchModel({ services, state }, group) {
  const expectedGroup = getExpectedGroup(group);
  const storedGroup = readStoredGroup(services.database, group.id);
  expect(storedGroup).toMatchObject(expectedGroup);

  const { board } = state.getState();
  expect(board.group).toMatchObject(expectedGroup.group);
  expect(getScoredCounters(board)).toEqual(storedGroup.counters);
  expect(board.latestChange).toEqual(storedGroup.changes.at(-1) ?? null);
}

function expectAllDataToMatchModel({ services, state }, groups, preferences) {
  const { database, logger } = services;
  const storedGroups = database
    .executeSql('SELECT id FROM counter_groups ORDER BY createdAt')
    .map(({ id }) => readStoredGroup(database, id));
  expect(storedGroups).toMatchObject(groups.map(getExpectedGroup));
  expect(database.executeSql('PRAGMA foreign_key_check')).toEqual([]);
  expect(logger.loggedErrors).toEqual([]);

  const { settings, quickValues, palettes } = state.getState();
  expect({
    compact: settings.compact,
    quickValues,
    customPalette: palettes.custom,
  }).toMatchObject(preferences);
}

function relaunchStore({ services }) {
  return createTestStore(
    createFakeServices({
      databaseBytes: services.database.exportBytes(),
      storedItems: services.keyValueStorage.items,
    }),
  );
}

test.each(SEEDS)(
  `the store, the database and the model agree over ${ACTION_COUNT_PER_SEED} random actions (seed %i)`,
  async (seed) => {
    const { getRandomUint32 } = createFakeRandomSource(seed);
    const pickItem = (items) => items[getRandomUint32() % items.length];
    const groups = [];
    const preferences = {};
    let store = await createTestStore();
    const getOpenGroup = () =>
      groups.find(({ id }) => id === store.state.getState().board?.group.id);

    for (let index = 0; index < ACTION_COUNT_PER_SEED; index++) {
      jest.advanceTimersByTime(pickItem([1, 500, 1999, 2000]));
      const group = getOpenGroup();
      const counter = group && pickItem(group.counters);
      const runAction = pickItem(
        listWeightedActions({
          ...APP_ACTIONS,
          ...(group && GROUP_ACTIONS),
          ...(counter && COUNTER_ACTIONS),
        }),
      );
      runAction({ store, groups, preferences, group, counter, pickItem });

      if (getRandomUint32() % 40 === 0) {
        expectAllDataToMatchModel(store, groups, preferences);
        store = await relaunchStore(store);
        expectAllDataToMatchModel(store, groups, preferences);
      }
      if (getOpenGroup()) expectGroupToMatchModel(store, getOpenGroup());
    }
    expectAllDataToMatchModel(store, groups, preferences);
  },
);
