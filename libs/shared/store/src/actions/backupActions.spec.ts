import { MAX_BACKUP_BYTES } from '@fivebar/shared-domain';
import {
  createBackupText,
  createRestoredStore,
  createStoreWithGroup,
  createTestStore,
  editBackupFixture,
  getToastMessage,
  pickBackupText,
  readBackupFixture,
  readStoredScores,
  readStoredTables,
  restoreBackupText,
  setScores,
} from '@fivebar/test/support';

const FIXTURE_TEXT = readBackupFixture();
const FIXTURE = JSON.parse(FIXTURE_TEXT);
const RUMMY_ID = FIXTURE.groups[0].id;

function getGroupNames({ queries }) {
  return queries
    .getGroupSummaries()
    .map(({ name }) => name)
    .sort();
}

/** Restores the fixture, then changes Rummy's first score from 66 to 70. */
async function createStoreWithChangedRummy() {
  const store = await createRestoredStore();
  store.actions.openGroup(RUMMY_ID);
  setScores(store, [70]);
  return store;
}

describe('shareBackup', () => {
  test('shares a JSON file named after the local date', async () => {
    const { actions, services } = await createTestStore();
    const lateEveningMs = new Date(2027, 0, 9, 23, 30).getTime();
    jest.spyOn(services.clock, 'getTimeMs').mockReturnValue(lateEveningMs);
    await actions.shareBackup();
    expect(services.fileSharing.sharedFiles).toMatchObject([
      {
        fileName: 'fivebar-backup-2027-01-09.json',
        mimeType: 'application/json',
      },
    ]);
  });

  test('refuses data over the limit in UTF-8 bytes', async () => {
    // One grapheme, with 2 bytes for each of its combining accents.
    const name = `e${'\u0301'.repeat(MAX_BACKUP_BYTES / 200)}`;
    const store = await createStoreWithGroup({
      counters: new Array(100).fill(name),
    });
    await store.actions.shareBackup();
    expect(getToastMessage(store)).toMatch(/over the 50 MB backup limit/);
    expect(store.services.fileSharing.writtenFiles).toEqual([]);
  });
});

describe('pickBackupFile', () => {
  test('shows nothing when the picker is canceled', async () => {
    const { actions, state } = await createTestStore();
    const stateBefore = state.getState();
    expect(await actions.pickBackupFile()).toBe(false);
    expect(state.getState()).toEqual(stateBefore);
  });

  test('opens one picker for two calls', async () => {
    const { actions, services } = await createTestStore();
    const pickFile = jest.spyOn(services.documentPicker, 'pickFile');
    await Promise.all([actions.pickBackupFile(), actions.pickBackupFile()]);
    expect(pickFile).toHaveBeenCalledTimes(1);
  });

  test('reports a picker failure', async () => {
    const store = await createTestStore();
    jest
      .spyOn(store.services.documentPicker, 'pickFile')
      .mockRejectedValue(new Error('No activity'));
    expect(await store.actions.pickBackupFile()).toBe(false);
    expect(getToastMessage(store)).toBe("Couldn't open a file. Try again.");
  });

  test('refuses a file over the limit without reading it', async () => {
    const { actions, services, state } = await createTestStore();
    const readText = jest.fn();
    jest
      .spyOn(services.documentPicker, 'pickFile')
      .mockResolvedValue({ sizeBytes: MAX_BACKUP_BYTES + 1, readText });
    await actions.pickBackupFile();
    expect(state.getState().pickedBackup).toEqual({
      problem: { kind: 'tooLarge' },
    });
    expect(readText).not.toHaveBeenCalled();
  });

  test('accepts a file of exactly the limit', async () => {
    const { actions, services, state } = await createTestStore();
    services.documentPicker.setPickedFile(FIXTURE_TEXT, MAX_BACKUP_BYTES);
    await actions.pickBackupFile();
    expect(state.getState().pickedBackup.backup).toEqual(FIXTURE);
  });
});

describe('restoreBackup', () => {
  test('restores the version 1 fixture whole', async () => {
    const backup = JSON.parse(
      await createBackupText(await createRestoredStore()),
    );
    expect(backup).toEqual({ ...FIXTURE, createdAt: expect.any(Number) });
  });

  test('lets Undo revert the restored score changes', async () => {
    const { actions, queries } = await createRestoredStore();
    actions.openGroup(RUMMY_ID);
    while (actions.undoLatestStep());
    expect(queries.getCountersWithRounds().map(({ score }) => score)).toEqual([
      0, 0, 0,
    ]);
  });

  test('keeps the preferences when includesPreferences is false', async () => {
    const store = await createTestStore();
    const { settings, quick_values, palette_colors } = readStoredTables(
      store.services,
    );
    await restoreBackupText(store, FIXTURE_TEXT, false);
    expect(readStoredTables(store.services)).toMatchObject({
      settings,
      quick_values,
      palette_colors,
    });
  });

  test('adds nothing the second time', async () => {
    const store = await createRestoredStore();
    const tablesBefore = readStoredTables(store.services);
    await restoreBackupText(store, FIXTURE_TEXT, false);
    expect(readStoredTables(store.services)).toEqual(tablesBefore);
  });

  test('keeps a changed group and adds the saved one as a copy', async () => {
    const store = await createStoreWithChangedRummy();
    await restoreBackupText(store, FIXTURE_TEXT);
    const rummyGroups = store.queries
      .getGroupSummaries()
      .filter(({ name }) => name === 'Rummy');
    const scoresById = Object.fromEntries(
      rummyGroups.map(({ id, counters }) => [id, counters[0].score]),
    );
    const copyId = rummyGroups.find(({ id }) => id !== RUMMY_ID).id;
    expect(scoresById).toEqual({ [RUMMY_ID]: 70, [copyId]: 66 });
  });

  test('adds no second copy', async () => {
    const store = await createStoreWithChangedRummy();
    await restoreBackupText(store, FIXTURE_TEXT);
    await restoreBackupText(store, FIXTURE_TEXT);
    expect(getGroupNames(store)).toEqual(['Birds', 'Darts', 'Rummy', 'Rummy']);
  });

  test('adds a group whose counter ids belong to another stored group', async () => {
    const store = await createRestoredStore();
    const fileText = editBackupFixture((backup) => {
      Object.assign(backup.groups[0], {
        id: store.services.randomSource.createUuid(),
        name: 'Gin',
      });
    });
    await restoreBackupText(store, fileText);
    expect(getGroupNames(store)).toEqual(['Birds', 'Darts', 'Gin', 'Rummy']);
  });

  test('adds a group that was deleted after the file was picked', async () => {
    const store = await createRestoredStore();
    await pickBackupText(store, FIXTURE_TEXT);
    store.actions.deleteGroup(RUMMY_ID);
    store.actions.restoreBackup({ includesPreferences: false });
    expect(getGroupNames(store)).toEqual(['Birds', 'Darts', 'Rummy']);
  });

  test('imports nothing when its last write fails', async () => {
    const store = await createTestStore();
    store.services.database.failStatements(/INSERT INTO palette_colors/);
    expect(await restoreBackupText(store, FIXTURE_TEXT)).toBe(false);
    expect(readStoredScores(store.services)).toEqual([]);
  });
});
