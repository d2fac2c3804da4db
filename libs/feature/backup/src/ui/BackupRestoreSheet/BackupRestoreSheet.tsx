import { MissingRecordRedirect } from '@fivebar/shared-navigation';
import { useActions, useAppState } from '@fivebar/shared-store';
import { useEffect } from 'react';
import { BackupPreviewSheet } from '../BackupPreviewSheet/BackupPreviewSheet';
import { BackupProblemSheet } from '../BackupProblemSheet/BackupProblemSheet';

export function BackupRestoreSheet() {
  const { releasePickedBackup } = useActions();
  const pickedBackup = useAppState((state) => state.pickedBackup);
  useEffect(() => releasePickedBackup, [releasePickedBackup]);

  if (!pickedBackup) return <MissingRecordRedirect />;
  return pickedBackup.problem ? (
    <BackupProblemSheet problem={pickedBackup.problem} />
  ) : (
    <BackupPreviewSheet
      backup={pickedBackup.backup}
      steps={pickedBackup.steps}
    />
  );
}
