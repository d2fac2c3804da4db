import {
  MAX_BACKUP_BYTES,
  MAX_SCORE,
  MIN_SCORE,
  serializeBackup,
  toBackupGroup,
} from '@fivebar/shared-domain';
import fc from 'fast-check';
import {
  generateDataset,
  insertDataset,
} from '../../dev/sampleData/generateDataset';
import { createSampleStore } from '../../dev/sampleData/createSampleStore';
import { addDemoGroups } from '../../dev/scenarios/demo';
import { addExtremeGroup, addGroupOfSize } from '../../dev/scenarios/edgeCases';
import { createFakeServices } from '../fakes';
import {
  createBackupText,
  createRestoredStore,
  createStoreWithGroup,
  createTestStore,
  readBackupFixture,
  readStoredTables,
  saveResult,
} from '../support';

/** Rows of quick values and palette colors get new ids on every save, so the state stands for them. */
function readUserData({ services, state }) {
  const tables = readStoredTables(services);
  delete tables.quick_values;
  delete tables.palette_colors;
  const { quickValues, palettes } = state.getState();
  return { tables, quickValues, palettes };
}

async function expectEqualAfterRoundTrip(services) {
  const sourceStore = await createTestStore(services);
  const restoredStore = await createRestoredStore(
    await createBackupText(sourceStore),
  );
  expect(restoredStore.state.getState().pickedBackup.problem).toBeUndefined();
  expect(readUserData(restoredStore)).toEqual(readUserData(sourceStore));
}

const groupSizeArbitrary = fc.record({
  counterCount: fc.nat(8),
  resultCount: fc.nat(10),
  scoreChangeCount: fc.nat(40),
});

test('generated datasets are equal after a restore into a fresh install', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(groupSizeArbitrary, { maxLength: 4 }),
      fc.nat(),
      async (sizes, seed) => {
        const services = createFakeServices();
        insertDataset(services, generateDataset(sizes, seed));
        await expectEqualAfterRoundTrip(services);
      },
    ),
    { numRuns: 30 },
  );
});

test.each([
  ['the demo groups', addDemoGroups],
  ['the longest names and the score limits', addExtremeGroup],
  ['a full board', (store) => addGroupOfSize(store, 500)],
  ['no quick values', (store) => store.actions.saveQuickValues([])],
])('data with %s is equal after a restore', async (_title, addData) => {
  const services = createFakeServices();
  addData(await createSampleStore(services));
  await expectEqualAfterRoundTrip(services);
});

// Each receives the store, a counter of the open group, an amount and a played round.
const PLAY_ACTIONS = {
  tap: ({ actions }, { counterId, amount }) =>
    actions.tapCounter(counterId, amount < 0 ? -1 : 1),
  setTotal: ({ actions }, { counterId, amount }) =>
    actions.applyKeypadEntry({ counterId, mode: 'set', amount }),
  correctRound: ({ actions }, entry) =>
    actions.applyKeypadEntry({ ...entry, mode: 'set' }),
  resetCounter: ({ actions }, { counterId }) => actions.resetCounter(counterId),
  moveCounter: ({ actions }, { counterId }) =>
    actions.moveCounter(counterId, 0),
  replaceCounter: ({ actions }, { counterId }) => {
    actions.deleteCounter(counterId);
    actions.addCounters([{ name: 'Dev', colorHex: '#4CB8FF', emoji: null }]);
  },
  editGroup: ({ actions, state }, { amount }) => {
    const { group } = state.getState().board;
    actions.updateGroup(group.id, {
      ...group,
      initialScore: amount,
      tracksRounds: !group.tracksRounds,
    });
  },
  startNextRound: ({ actions }) => actions.startNextRound(),
  undo: ({ actions }) => actions.undoLatestStep(),
  saveResult,
};

const playStepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(PLAY_ACTIONS)),
  position: fc.nat(2),
  roundOffset: fc.nat(5),
  amount: fc.integer({ min: MIN_SCORE, max: MAX_SCORE }),
});

test('whatever random play stores is equal after a restore', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(playStepArbitrary, { minLength: 40, maxLength: 60 }),
      async (steps) => {
        const store = await createStoreWithGroup({
          tracksRounds: true,
          counters: ['Ana', 'Ben', 'Chloé'],
        });
        for (const { actionName, position, roundOffset, amount } of steps) {
          const { group, counters } = store.state.getState().board;
          const round = 1 + (roundOffset % group.currentRound);
          PLAY_ACTIONS[actionName](store, {
            counterId: counters[position].id,
            amount,
            round,
          });
        }
        await expectEqualAfterRoundTrip(store.services);
      },
    ),
    { numRuns: 40 },
  );
});

test('10,000 results and 100,000 score changes take under half of the size limit', () => {
  const dataset = generateDataset([
    { groupCount: 10, resultCount: 1000, scoreChangeCount: 10_000 },
  ]);
  const fileText = serializeBackup({
    ...JSON.parse(readBackupFixture()),
    groups: dataset.map(toBackupGroup),
  });
  expect(Buffer.byteLength(fileText)).toBeLessThan(MAX_BACKUP_BYTES / 2);
});
