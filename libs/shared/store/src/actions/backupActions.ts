import * as db from '@fivebar/shared-data-access';
import {
  formatCount,
  formatIsoDate,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  parseBackup,
  planRestore,
  replaceRecordIds,
  serializeBackup,
  toBackupGroup,
  toGroupRecords,
  type Backup,
  type BackupGroup,
} from '@fivebar/shared-domain';
import type { OutgoingFile, PickedFile } from '@fivebar/shared-services';
import { commitWrite } from '../commitWrite';
import { loadPreferences } from '../preferences';
import { shareFile, ShareRefusedError } from '../shareFile';
import type { PickedBackup, Preferences, StoreContext } from '../state';
import { createToast, showToast } from '../toast';

interface RestoreOptions {
  /** Whether to replace the settings, the quick values and the Custom palette. */
  includesPreferences: boolean;
}

function getRestoreMessage(
  groupCount: number,
  { includesPreferences }: RestoreOptions,
): string {
  const restoredParts = [
    ...(groupCount > 0 ? [formatCount(groupCount, 'group')] : []),
    ...(includesPreferences ? ['your settings'] : []),
  ];
  return restoredParts.length === 0
    ? 'Nothing new to restore.'
    : `Restored ${restoredParts.join(' and ')}`;
}

export function createBackupActions(context: StoreContext) {
  const { connection, services, state } = context;
  const { randomSource } = services;

  function loadStoredGroups(): BackupGroup[] {
    return db.selectAllGroupRecords(connection).map(toBackupGroup);
  }

  function createBackupFile(): OutgoingFile {
    const { settings, quickValues, palettes } = state.getState();
    const createdAt = services.clock.getTimeMs();
    const content = serializeBackup({
      createdAt,
      settings,
      quickValues: [...quickValues],
      customPalette: [...palettes.custom],
      groups: loadStoredGroups(),
    });
    if (new TextEncoder().encode(content).length > MAX_BACKUP_BYTES) {
      throw new ShareRefusedError(
        `Your data is over the ${MAX_BACKUP_MEGABYTES} MB backup limit. Delete old groups or results, then try again.`,
      );
    }
    return {
      fileName: `fivebar-backup-${formatIsoDate(createdAt)}.json`,
      mimeType: 'application/json',
      content,
      encoding: 'utf8',
    };
  }

  function shareBackup(): Promise<void> {
    return shareFile(context, createBackupFile);
  }

  async function readBackupFile(file: PickedFile): Promise<PickedBackup> {
    if (file.sizeBytes > MAX_BACKUP_BYTES) {
      return { problem: { kind: 'tooLarge' } };
    }
    let fileText: string;
    try {
      fileText = await file.readText();
    } catch (error) {
      services.logger.logError('Backup file read failed', error);
      return { problem: { kind: 'unreadable' } };
    }
    const { backup, problem } = parseBackup(fileText);
    return backup
      ? { backup, steps: planRestore(backup.groups, loadStoredGroups()) }
      : { problem };
  }

  /**
   * Opens the document picker and validates the file. A call while one is open is ignored.
   *
   * @returns whether pickedBackup was set, to a backup or to the problem with the file.
   */
  async function pickBackupFile(): Promise<boolean> {
    if (state.getState().isPickingBackup) return false;
    state.setState({ isPickingBackup: true });
    try {
      const file = await services.documentPicker.pickFile();
      if (!file) return false;
      state.setState({ pickedBackup: await readBackupFile(file), toast: null });
      return true;
    } catch (error) {
      services.logger.logError('Backup file picking failed', error);
      showToast(context, 'error', "Couldn't open a file. Try again.");
      return false;
    } finally {
      state.setState({ isPickingBackup: false });
    }
  }

  function releasePickedBackup(): void {
    state.setState({ pickedBackup: null });
  }

  /** Returns the number of inserted groups. Plans again, as the data may have changed since the pick. */
  function insertMissingGroups({ groups }: Backup): number {
    const steps = planRestore(groups, loadStoredGroups()).filter(
      ({ outcome }) => outcome !== 'skipped',
    );
    for (const { group, hasIdConflict } of steps) {
      const insertedGroup = hasIdConflict
        ? replaceRecordIds(group, () => randomSource.createUuid())
        : group;
      db.insertGroupRecords(connection, toGroupRecords(insertedGroup));
    }
    return steps.length;
  }

  function replacePreferences(backup: Backup): Preferences {
    db.upsertSettings(connection, backup.settings);
    db.replaceQuickValues(connection, randomSource, backup.quickValues);
    db.replacePalette(connection, randomSource, 'custom', backup.customPalette);
    return loadPreferences(connection);
  }

  /** Imports pickedBackup in one transaction. It blocks the JavaScript thread until done. */
  function restoreBackup(options: RestoreOptions): boolean {
    const backup = state.getState().pickedBackup?.backup;
    if (!backup) return false;
    return commitWrite(context, () => {
      const groupCount = insertMissingGroups(backup);
      return {
        ...(options.includesPreferences && replacePreferences(backup)),
        toast: createToast('notice', getRestoreMessage(groupCount, options)),
      };
    });
  }

  return { shareBackup, pickBackupFile, releasePickedBackup, restoreBackup };
}
