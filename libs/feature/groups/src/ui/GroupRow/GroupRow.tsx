import { formatCount } from '@fivebar/shared-domain';
import { useAppNavigation } from '@fivebar/shared-navigation';
import { useActions, type GroupSummary } from '@fivebar/shared-store';
import {
  AvatarStack,
  SwipeableRow,
  Typography,
  useSubmitHandler,
} from '@fivebar/shared-ui';
import { memo } from 'react';
import { View } from 'react-native';
import { getLeaderText } from '../../leaderText';
import { styles } from './GroupRow.styles';

interface GroupRowProps {
  group: GroupSummary;
  updatedText: string;
  hasSwipeHint: boolean;
  onDelete: (group: GroupSummary) => void;
}

export const GroupRow = memo(function GroupRow({
  group,
  updatedText,
  hasSwipeHint,
  onDelete,
}: GroupRowProps) {
  const navigation = useAppNavigation();
  const { openGroup } = useActions();
  const { id: groupId, name, counters } = group;
  const { subject, predicate } = getLeaderText(group);
  const countText = formatCount(counters.length, 'counter');

  const openBoard = useSubmitHandler(() => {
    if (openGroup(groupId)) navigation.navigate('GroupBoard');
  });

  return (
    <View style={styles.row}>
      <SwipeableRow
        label={`${name}, ${subject} ${predicate}, ${countText}, updated ${updatedText}`}
        hasSwipeHint={hasSwipeHint}
        onPress={openBoard}
        onLongPress={() => navigation.navigate('GroupMenu', { groupId })}
        actions={[
          {
            label: 'Rename',
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('GroupEditor', { groupId }),
          },
          {
            label: 'Delete',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => onDelete(group),
          },
        ]}
      >
        <View style={styles.text}>
          <Typography variant="heading" numberOfLines={2}>
            {name}
          </Typography>
          <View style={styles.leaderLine}>
            <Typography
              variant="label"
              numberOfLines={1}
              style={styles.subject}
            >
              {subject}
            </Typography>
            <Typography variant="label" style={styles.predicate}>
              {predicate}
            </Typography>
          </View>
          <Typography variant="caption" tone="muted">
            {`${countText} · ${updatedText}`}
          </Typography>
        </View>
        <AvatarStack counters={counters} />
      </SwipeableRow>
    </View>
  );
});
