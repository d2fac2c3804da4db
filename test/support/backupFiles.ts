import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTestStore } from './testStore';

/** Returns the text of the stored backup of the given format version. */
export function readBackupFixture(version = 1) {
  return readFileSync(
    join(__dirname, `../fixtures/backup-v${version}.json`),
    'utf8',
  );
}

/** Returns the text of the backup fixture after editBackup has mutated its parsed JSON. */
export function editBackupFixture(editBackup) {
  const backup = JSON.parse(readBackupFixture());
  editBackup(backup);
  return JSON.stringify(backup);
}

/** Returns the text of the backup fixture with value at the path of keys. undefined removes a field. */
export function replaceFixtureValue(keys, value) {
  return editBackupFixture((backup) => {
    const parent = keys.slice(0, -1).reduce((json, key) => json[key], backup);
    parent[keys.at(-1)] = value;
  });
}

export async function createBackupText({ actions, services }) {
  await actions.shareBackup();
  return services.fileSharing.sharedFiles.at(-1).content;
}

export function pickBackupText({ actions, services }, fileText) {
  services.documentPicker.setPickedFile(fileText);
  return actions.pickBackupFile();
}

/** Picks and restores fileText. Resolves with whether the restore committed. */
export async function restoreBackupText(
  store,
  fileText,
  includesPreferences = true,
) {
  await pickBackupText(store, fileText);
  return store.actions.restoreBackup({ includesPreferences });
}

/** Creates a store on a fresh install and restores fileText into it. */
export async function createRestoredStore(fileText = readBackupFixture()) {
  const store = await createTestStore();
  await restoreBackupText(store, fileText);
  return store;
}
