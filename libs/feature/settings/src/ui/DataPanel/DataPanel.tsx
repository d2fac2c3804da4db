import { useAppNavigation } from '@fivebar/shared-navigation';
import { useActions, useAppState } from '@fivebar/shared-store';
import { useActiveTheme } from '@fivebar/shared-theme';
import { ListRow, Panel, useBlockingTask } from '@fivebar/shared-ui';
import { ActivityIndicator } from 'react-native';

export function DataPanel() {
  const actions = useActions();
  const navigation = useAppNavigation();
  const { colors } = useActiveTheme();
  const isPickingBackup = useAppState((state) => state.isPickingBackup);
  const backupTask = useBlockingTask(() => void actions.shareBackup());

  async function startRestore() {
    if (await actions.pickBackupFile()) navigation.navigate('BackupRestore');
  }

  return (
    <Panel>
      <ListRow
        label="Export all groups as CSV"
        icon="file-delimited-outline"
        onPress={() => void actions.exportAllGroupsCsv()}
      />
      <ListRow
        label="Back up"
        icon="tray-arrow-up"
        trailing={
          backupTask.isRunning && (
            <ActivityIndicator
              accessibilityLabel="Creating backup"
              color={colors.accent}
            />
          )
        }
        onPress={backupTask.startTask}
      />
      <ListRow
        label="Restore a backup"
        icon="backup-restore"
        trailing={
          isPickingBackup && (
            <ActivityIndicator
              accessibilityLabel="Opening backup"
              color={colors.accent}
            />
          )
        }
        onPress={() => void startRestore()}
      />
    </Panel>
  );
}
