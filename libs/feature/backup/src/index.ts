export { BackupRestoreSheet } from './ui/BackupRestoreSheet/BackupRestoreSheet';
