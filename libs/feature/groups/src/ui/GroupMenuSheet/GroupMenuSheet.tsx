import {
  MissingRecordRedirect,
  type ScreenProps,
} from '@fivebar/shared-navigation';
import { useActions, useQuery } from '@fivebar/shared-store';
import {
  ListRow,
  Panel,
  SheetContainer,
  useSubmitHandler,
} from '@fivebar/shared-ui';
import { useState } from 'react';
import { DeleteGroupDialog } from '../DeleteGroupDialog/DeleteGroupDialog';

export function GroupMenuSheet({
  navigation,
  route,
}: ScreenProps<'GroupMenu'>) {
  const { groupId } = route.params;
  const group = useQuery((queries) => queries.getGroup(groupId));
  const { duplicateGroup } = useActions();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  const openEditor = useSubmitHandler(() =>
    navigation.replace('GroupEditor', { groupId }),
  );
  const openDuplicate = useSubmitHandler(() => {
    if (duplicateGroup(groupId)) navigation.replace('GroupBoard');
  });

  // This also closes the sheet after Delete.
  if (!group) return <MissingRecordRedirect />;

  return (
    <SheetContainer title={group.name}>
      <Panel placement="surface">
        <ListRow icon="pencil-outline" label="Rename" onPress={openEditor} />
        <ListRow
          icon="content-copy"
          label="Duplicate group"
          detail="Same counters and rules"
          onPress={openDuplicate}
        />
        <ListRow
          icon="trash-can-outline"
          label="Delete"
          tone="danger"
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </Panel>
      {isDeleteDialogOpen && (
        <DeleteGroupDialog
          group={group}
          onClose={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </SheetContainer>
  );
}
