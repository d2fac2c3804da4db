import type { GroupRecords } from '../models';
import type { BackupGroup } from './backupFormat';

/** Drops the fields that nesting and array order imply. */
export function toBackupGroup(records: GroupRecords): BackupGroup {
  const { group, counters, scoreChanges, results } = records;
  const indexesByCounterId = new Map(
    counters.map(({ id }, index) => [id, index]),
  );
  return {
    ...group,
    counters: counters.map(({ groupId, position, ...counter }) => counter),
    scoreChanges: scoreChanges.map(({ groupId, counterId, ...change }) => {
      const counterIndex = indexesByCounterId.get(counterId);
      if (counterIndex === undefined) {
        throw new Error(`Counter not found: counterId=${counterId}`);
      }
      return { counterIndex, ...change };
    }),
    results: results.map(({ groupId, entries, ...result }) => ({
      ...result,
      entries: [...entries]
        .sort((first, second) => first.position - second.position)
        .map(({ resultId, position, ...entry }) => entry),
    })),
  };
}

export function toGroupRecords(backupGroup: BackupGroup): GroupRecords {
  const { counters, scoreChanges, results, ...group } = backupGroup;
  const groupId = group.id;
  return {
    group,
    counters: counters.map((counter, position) => ({
      ...counter,
      groupId,
      position,
    })),
    scoreChanges: scoreChanges.map(({ counterIndex, ...change }) => {
      const counter = counters[counterIndex];
      if (!counter) {
        throw new Error(`Counter not found: counterIndex=${counterIndex}`);
      }
      return { ...change, groupId, counterId: counter.id };
    }),
    results: results.map((result) => ({
      ...result,
      groupId,
      entries: result.entries.map((entry, position) => ({
        ...entry,
        resultId: result.id,
        position,
      })),
    })),
  };
}

/** Returns the ids of the group and of its counters, results and entries. */
export function getRecordIds({ id, counters, results }: BackupGroup): string[] {
  const entries = results.flatMap((result) => result.entries);
  return [id, ...[...counters, ...results, ...entries].map((row) => row.id)];
}

export function replaceRecordIds(
  group: BackupGroup,
  createId: () => string,
): BackupGroup {
  const replaceId = <Row>(row: Row) => ({ ...row, id: createId() });
  return {
    ...replaceId(group),
    counters: group.counters.map(replaceId),
    results: group.results.map((result) => ({
      ...replaceId(result),
      entries: result.entries.map(replaceId),
    })),
  };
}
