import { GROUP_FIELD_NAMES, type BackupGroup } from './backupFormat';
import { getRecordIds } from './backupGroups';

export type RestoreOutcome = 'added' | 'copied' | 'skipped';

export interface RestoreStep {
  group: BackupGroup;
  outcome: RestoreOutcome;
  /** Whether any id in group is taken by a stored record. */
  hasIdConflict: boolean;
}

const CONTENT_FIELD_NAMES = GROUP_FIELD_NAMES.filter(
  (name) => name !== 'id' && name !== 'updatedAt',
);

/** An array replacer writes only the listed fields, in the listed order. */
function serializeContent(value: unknown): string {
  return JSON.stringify(value, CONTENT_FIELD_NAMES);
}

/** Equal for groups that differ only in ids and updatedAt. */
function getContentKey({ results, ...group }: BackupGroup): string {
  // Results with equal savedAt are stored in id order, which a copy does not keep.
  return serializeContent(group) + results.map(serializeContent).sort().join();
}

/** Decides what a restore does with each of backupGroups. Stored groups are never changed. */
export function planRestore(
  backupGroups: readonly BackupGroup[],
  storedGroups: readonly BackupGroup[],
): RestoreStep[] {
  const storedContentKeys = new Set(storedGroups.map(getContentKey));
  const storedGroupIds = new Set(storedGroups.map(({ id }) => id));
  const storedRecordIds = new Set(storedGroups.flatMap(getRecordIds));

  function getOutcome(group: BackupGroup): RestoreOutcome {
    // Spares a fresh install from serializing the whole backup.
    if (storedGroups.length === 0) return 'added';
    if (storedContentKeys.has(getContentKey(group))) return 'skipped';
    return storedGroupIds.has(group.id) ? 'copied' : 'added';
  }

  return backupGroups.map((group) => ({
    group,
    outcome: getOutcome(group),
    hasIdConflict: getRecordIds(group).some((id) => storedRecordIds.has(id)),
  }));
}
