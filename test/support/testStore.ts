import { createAppStore } from '@fivebar/shared-store';
import { addSampleGroup } from '../../dev/sampleData/addSampleGroup';
import { createFakeServices } from '../fakes';

/** Creates the real store over fake services. Pass earlier services to relaunch on their data. */
export async function createTestStore(services = createFakeServices()) {
  return { ...(await createAppStore(services)), services };
}

/** Creates a store whose open group is sampleGroup. */
export async function createStoreWithGroup(sampleGroup) {
  const store = await createTestStore();
  return { ...store, ...addSampleGroup(store, sampleGroup) };
}

/** Returns the stored scores of all counters, in position order. */
export function readStoredScores({ database }) {
  return database
    .executeSql('SELECT score FROM counters ORDER BY groupId, position')
    .map(({ score }) => score);
}

/** Returns the stored name, emoji and color of all counters, oldest first. */
export function readStoredCounters({ database }) {
  return database.executeSql(
    'SELECT name, emoji, colorHex FROM counters ORDER BY createdAt, position',
  );
}

/** Returns every row of every table, in a stable order. */
export function readStoredTables({ database }) {
  const tables = database.executeSql(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  return Object.fromEntries(
    tables.map(({ name }) => [
      name,
      database.executeSql(`SELECT * FROM ${name} ORDER BY 1, 2`),
    ]),
  );
}

export function getToastMessage({ state }) {
  return state.getState().toast?.message;
}

export function pressToastAction({ state, actions }, label) {
  const action = state
    .getState()
    .toast.actions.find((candidate) => candidate.label === label);
  actions.dismissToast();
  action.onPress();
}
