import {
  formatCount,
  formatFullDateAndTime,
  type Backup,
  type RestoreStep,
} from '@fivebar/shared-domain';
import { useActions } from '@fivebar/shared-store';
import {
  ListRow,
  Panel,
  PillButton,
  SheetContainer,
  SwitchRow,
  useBlockingTask,
  useCloseRoute,
} from '@fivebar/shared-ui';
import { useState } from 'react';
import { RestoreStepList } from '../RestoreStepList/RestoreStepList';

interface BackupPreviewSheetProps {
  backup: Backup;
  steps: readonly RestoreStep[];
}

function describeContents({ groups }: Backup): string {
  const resultCount = groups.reduce(
    (sum, { results }) => sum + results.length,
    0,
  );
  return `${formatCount(groups.length, 'group')} · ${formatCount(resultCount, 'saved result')}`;
}

export function BackupPreviewSheet({ backup, steps }: BackupPreviewSheetProps) {
  const { restoreBackup } = useActions();
  const closeRoute = useCloseRoute();
  const [includesPreferences, setIncludesPreferences] = useState(true);
  const { isRunning, startTask } = useBlockingTask(() => {
    if (restoreBackup({ includesPreferences })) closeRoute();
  });
  const hasNewGroups = steps.some(({ outcome }) => outcome !== 'skipped');

  return (
    <SheetContainer
      title="Restore a backup"
      footer={
        <PillButton
          label={isRunning ? 'Restoring…' : 'Restore'}
          isLoading={isRunning}
          isDisabled={!hasNewGroups && !includesPreferences}
          onPress={startTask}
        />
      }
    >
      <Panel placement="surface">
        <ListRow
          icon="file-check-outline"
          label={formatFullDateAndTime(backup.createdAt)}
          detail={describeContents(backup)}
        />
        <SwitchRow
          icon="cog-outline"
          label="Also restore settings"
          detail="Replaces your settings, quick values and Custom palette"
          value={includesPreferences}
          isDisabled={isRunning}
          onChange={setIncludesPreferences}
        />
      </Panel>
      <RestoreStepList steps={steps} outcome="added" />
      <RestoreStepList steps={steps} outcome="copied" />
      <RestoreStepList steps={steps} outcome="skipped" />
    </SheetContainer>
  );
}
