import fc from 'fast-check';
import {
  createBackupText,
  createTestStore,
  readBackupFixture,
  readStoredTables,
  replaceFixtureValue,
  restoreBackupText,
} from '../support';

const FIXTURE = JSON.parse(readBackupFixture());
const COMPACT_TEXT = JSON.stringify(FIXTURE);
const RUN_COUNT = 300;

/** Returns the key path of every value nested in json. */
function getPaths(json) {
  if (typeof json !== 'object' || json === null) return [];
  return Object.entries(json).flatMap(([key, value]) => [
    [key],
    ...getPaths(value).map((path) => [key, ...path]),
  ]);
}

/** Resolves with whether fileText was imported. */
async function expectWholeOrNoImport(fileText) {
  const store = await createTestStore();
  const tablesBefore = readStoredTables(store.services);
  await restoreBackupText(store, fileText);
  const { backup } = store.state.getState().pickedBackup;

  // A logged error would mean that an accepted file broke a constraint.
  expect(store.services.logger.loggedErrors).toEqual([]);
  if (backup) {
    const { groups } = JSON.parse(await createBackupText(store));
    expect(new Set(groups)).toEqual(new Set(backup.groups));
  } else {
    expect(readStoredTables(store.services)).toEqual(tablesBefore);
  }
  return backup !== undefined;
}

async function expectSafeMutations(fileTextArbitrary) {
  const importOutcomes = new Set();
  await fc.assert(
    fc.asyncProperty(fileTextArbitrary, async (fileText) => {
      importOutcomes.add(await expectWholeOrNoImport(fileText));
    }),
    { numRuns: RUN_COUNT },
  );
  // The mutations must exercise both accepted and refused files.
  expect(importOutcomes).toEqual(new Set([true, false]));
}

test('a backup with one value replaced imports whole or not at all', async () => {
  const valueArbitrary = fc.oneof(
    fc.constantFrom(
      undefined,
      null,
      true,
      '',
      [],
      {},
      -1,
      0,
      1,
      2,
      0.5,
      1e6,
      2 ** 53,
      1e300,
    ),
    fc.string({ unit: 'binary' }),
    fc.jsonValue({ maxDepth: 1 }),
  );
  await expectSafeMutations(
    fc
      .tuple(fc.constantFrom(...getPaths(FIXTURE)), valueArbitrary)
      .map(([path, value]) => replaceFixtureValue(path, value)),
  );
});

test('a backup with characters replaced imports whole or not at all', async () => {
  const spliceArbitrary = fc.record({
    index: fc.nat(COMPACT_TEXT.length),
    removedCount: fc.nat(3),
    insertedText: fc.stringMatching(/^[0-9a-f",{}-]{0,2}$/),
  });
  await expectSafeMutations(
    spliceArbitrary.map(
      ({ index, removedCount, insertedText }) =>
        COMPACT_TEXT.slice(0, index) +
        insertedText +
        COMPACT_TEXT.slice(index + removedCount),
    ),
  );
});
