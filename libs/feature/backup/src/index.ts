export const BackupRestoreSheet = () => null;
