import { DEFAULT_GROUP_DRAFT, type GroupDraft } from '@fivebar/shared-domain';
import {
  MissingRecordRedirect,
  useAppNavigation,
  useIsRouteVisible,
  type ScreenProps,
} from '@fivebar/shared-navigation';
import { useActions, useQuery } from '@fivebar/shared-store';
import { GroupForm } from '../GroupForm/GroupForm';

export function GroupEditorSheet({ route }: ScreenProps<'GroupEditor'>) {
  const { groupId } = route.params;
  return groupId === undefined ? (
    <NewGroupEditor />
  ) : (
    <StoredGroupEditor groupId={groupId} />
  );
}

function NewGroupEditor() {
  const navigation = useAppNavigation();
  const { createGroup } = useActions();

  function saveGroup(draft: GroupDraft): void {
    if (createGroup(draft)) navigation.replace('GroupBoard');
  }

  return (
    <GroupForm
      title="New group"
      initialDraft={DEFAULT_GROUP_DRAFT}
      game={null}
      hasAutoFocus
      onSubmit={saveGroup}
    />
  );
}

function StoredGroupEditor({ groupId }: { groupId: string }) {
  const navigation = useAppNavigation();
  const { updateGroup } = useActions();
  const group = useQuery((queries) => queries.getGroup(groupId));
  const hasScoreChanges = useQuery((queries) =>
    queries.hasScoreChanges(groupId),
  );
  // The list opens this editor through Rename, and the board through Edit group.
  const isRenaming = useIsRouteVisible('GroupList');

  function saveGroup(draft: GroupDraft): void {
    if (updateGroup(groupId, draft)) navigation.goBack();
  }

  if (!group) return <MissingRecordRedirect />;

  return (
    <GroupForm
      title="Edit group"
      initialDraft={group}
      game={{ initialScore: group.initialScore, hasScoreChanges }}
      hasAutoFocus={isRenaming}
      onSubmit={saveGroup}
    />
  );
}
