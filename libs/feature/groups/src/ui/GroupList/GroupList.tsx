import { formatRelativeTime } from '@fivebar/shared-domain';
import type { GroupSummary } from '@fivebar/shared-store';
import { BottomInsetSpacer, layoutStyles } from '@fivebar/shared-ui';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { DeleteGroupDialog } from '../DeleteGroupDialog/DeleteGroupDialog';
import { GroupRow } from '../GroupRow/GroupRow';
import { styles } from './GroupList.styles';

/** In viewport heights. */
const RENDER_WINDOW_SIZE = 5;

interface GroupListProps {
  groups: readonly GroupSummary[];
  nowMs: number;
}

export function GroupList({ groups, nowMs }: GroupListProps) {
  const isFocused = useIsFocused();
  const [groupToDelete, setGroupToDelete] = useState<GroupSummary | null>(null);

  // The hint plays once per launch, on the row that is first when nothing covers the list.
  const [hintedGroupId, setHintedGroupId] = useState<string | null>(null);
  if (isFocused && hintedGroupId === null && groups[0]) {
    setHintedGroupId(groups[0].id);
  }

  return (
    <>
      <FlatList
        data={groups}
        windowSize={RENDER_WINDOW_SIZE}
        ListFooterComponent={BottomInsetSpacer}
        contentContainerStyle={[layoutStyles.screenContent, styles.content]}
        renderItem={({ item: group }) => (
          <GroupRow
            group={group}
            updatedText={formatRelativeTime(group.updatedAt, nowMs)}
            hasSwipeHint={group.id === hintedGroupId}
            onDelete={setGroupToDelete}
          />
        )}
      />
      {groupToDelete && (
        <DeleteGroupDialog
          group={groupToDelete}
          onClose={() => setGroupToDelete(null)}
        />
      )}
    </>
  );
}
