export * from './backupFile';
export type { Backup, BackupGroup } from './backupFormat';
export {
  replaceRecordIds,
  toBackupGroup,
  toGroupRecords,
} from './backupGroups';
export * from './restorePlan';
