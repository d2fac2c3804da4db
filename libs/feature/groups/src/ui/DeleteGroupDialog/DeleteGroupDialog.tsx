import type { Group } from '@fivebar/shared-domain';
import { useActions } from '@fivebar/shared-store';
import { ConfirmDialog } from '@fivebar/shared-ui';

interface DeleteGroupDialogProps {
  group: Group;
  onClose: () => void;
}

export function DeleteGroupDialog({ group, onClose }: DeleteGroupDialogProps) {
  const { deleteGroup } = useActions();
  return (
    <ConfirmDialog
      isOpen
      isDestructive
      icon="trash-can-outline"
      title={`Delete ${group.name}?`}
      message="Its counters and saved results will be deleted too. This can't be undone."
      confirmLabel="Delete group"
      onConfirm={() => deleteGroup(group.id)}
      onClose={onClose}
    />
  );
}
