import { DEFAULT_GROUP_DRAFT } from '@fivebar/shared-domain';
import {
  addSampleGroup,
  createStoreWithGroup,
  createTestStore,
  readStoredScores,
  readStoredTables,
} from '@fivebar/test/support';
import { getScoredCounters } from '../board';

describe('updateGroup with a new initial score', () => {
  const draft = { ...DEFAULT_GROUP_DRAFT, name: 'Magic', initialScore: 20 };

  test('sets every counter while the game has no changes', async () => {
    const store = await createStoreWithGroup({ counters: ['Ana', 'Ben'] });
    store.actions.updateGroup(store.groupId, draft);
    expect(readStoredScores(store.services)).toEqual([20, 20]);
  });

  test('keeps the scores once the game has a change', async () => {
    const store = await createStoreWithGroup({
      counters: ['Ana', 'Ben'],
      scores: [3],
    });
    store.actions.updateGroup(store.groupId, draft);
    expect(readStoredScores(store.services)).toEqual([3, 0]);
  });
});

describe('duplicateGroup', () => {
  async function createStoreOnCopy() {
    const store = await createStoreWithGroup({
      counters: [{ name: 'Ana', emoji: '🦊', colorHex: '#111111' }, 'Ben'],
      winnerRule: 'lowest',
      initialScore: 20,
      results: [[1, 2]],
      scores: [7, 4],
    });
    store.actions.duplicateGroup(store.groupId);
    return store;
  }

  test('copies the scoring config', async () => {
    const { state } = await createStoreOnCopy();
    expect(state.getState().board.group).toMatchObject({
      name: 'Rummy copy',
      winnerRule: 'lowest',
      initialScore: 20,
    });
  });

  test('copies the counters at the initial score', async () => {
    const { state } = await createStoreOnCopy();
    expect(getScoredCounters(state.getState().board)).toMatchObject([
      { name: 'Ana', emoji: '🦊', colorHex: '#111111', score: 20 },
      { name: 'Ben', score: 20 },
    ]);
  });

  test('copies no results', async () => {
    const { queries } = await createStoreOnCopy();
    expect(queries.getResultPage(1)).toEqual([]);
  });
});

test("deleteGroup removes the group's rows and no others", async () => {
  const sampleGroup = { counters: ['Ana'], results: [[1]], scores: [2] };
  const store = await createStoreWithGroup(sampleGroup);
  const expectedTables = readStoredTables(store.services);
  store.actions.deleteGroup(addSampleGroup(store, sampleGroup).groupId);
  expect(readStoredTables(store.services)).toEqual(expectedTables);
});

test('createGroup stores a name with SQL syntax as text', async () => {
  const name = `'); DROP TABLE counters; --"?`;
  const { actions, queries } = await createTestStore();
  actions.createGroup({ ...DEFAULT_GROUP_DRAFT, name });
  expect(queries.getGroupSummaries()).toMatchObject([{ name }]);
});

test('openGroup shows an error when the group cannot be read', async () => {
  const { actions, services, state, groupId } = await createStoreWithGroup();
  services.database.failStatements(/FROM counters/);
  expect(actions.openGroup(groupId)).toBe(false);
  expect(state.getState().toast.message).toBe("Couldn't open that group.");
});
