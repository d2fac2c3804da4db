import type { ScreenProps } from '@fivebar/shared-navigation';
import { useActions, useAppState } from '@fivebar/shared-store';
import {
  EmptyState,
  IconButton,
  Logo,
  ScreenContainer,
  ScreenHeader,
  useSubmitHandler,
} from '@fivebar/shared-ui';
import { useGroupListSnapshot } from '../../hooks/useGroupListSnapshot';
import { GroupList } from '../GroupList/GroupList';

export function GroupListScreen({ navigation }: ScreenProps<'GroupList'>) {
  const snapshot = useGroupListSnapshot();
  const { pickBackupFile } = useActions();
  const isPickingBackup = useAppState((state) => state.isPickingBackup);
  const openEditor = useSubmitHandler(() =>
    navigation.navigate('GroupEditor', {}),
  );
  const openSettings = useSubmitHandler(() => navigation.navigate('Settings'));

  async function startRestore(): Promise<void> {
    if (await pickBackupFile()) navigation.navigate('BackupRestore');
  }

  if (!snapshot) return null;
  const hasGroups = snapshot.groups.length > 0;

  return (
    <ScreenContainer
      isEdgeToEdge
      floatingAction={
        hasGroups && (
          <IconButton
            variant="floating"
            icon="plus"
            label="New group"
            onPress={openEditor}
          />
        )
      }
    >
      <ScreenHeader
        title="Groups"
        leading={<Logo />}
        actions={
          <IconButton
            icon="cog-outline"
            label="Settings"
            onPress={openSettings}
          />
        }
      />
      {hasGroups ? (
        <GroupList groups={snapshot.groups} nowMs={snapshot.nowMs} />
      ) : (
        <EmptyState
          illustration="groups"
          title="No groups yet"
          helpText="A group holds the counters and results for one game, match or tally."
          action={{ label: 'Create group', icon: 'plus', onPress: openEditor }}
          secondaryAction={{
            label: 'Restore a backup',
            isLoading: isPickingBackup,
            onPress: () => void startRestore(),
          }}
        />
      )}
    </ScreenContainer>
  );
}
