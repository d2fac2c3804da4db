import { formatCount } from '@fivebar/shared-domain';
import { useAppNavigation } from '@fivebar/shared-navigation';
import { useActions, type GroupSummary } from '@fivebar/shared-store';
import {
  AvatarStack,
  SwipeableRow,
  Typography,
  useIsNarrowForText,
  useSubmitHandler,
} from '@fivebar/shared-ui';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getLeaderText } from '../../leaderText';
import { styles } from './GroupRow.styles';

/** The window width, at font scale 1, that fits the avatars beside three lines of text. */
const MIN_WIDE_LAYOUT_WIDTH = 375;
const NARROW_AVATAR_SIZE = 28;
const LONG_NAME_LENGTH = 24;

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
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDE_LAYOUT_WIDTH;
  const isNarrowForText = useIsNarrowForText();
  const leaderText = getLeaderText(group);
  const countText = formatCount(counters.length, 'counter');

  const openBoard = useSubmitHandler(() => {
    if (openGroup(groupId)) navigation.navigate('GroupBoard');
  });

  return (
    <View style={styles.row}>
      <SwipeableRow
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
          <View style={styles.titleLine}>
            <Typography
              variant="heading"
              fontSize={name.length > LONG_NAME_LENGTH ? 18 : undefined}
              numberOfLines={4}
              style={styles.name}
            >
              {name}
            </Typography>
            {isNarrow && !isNarrowForText && (
              <AvatarStack counters={counters} size={NARROW_AVATAR_SIZE} />
            )}
          </View>
          <Typography variant="label">{leaderText}</Typography>
          <Typography variant="caption" tone="muted">
            {`${countText} · ${updatedText}`}
          </Typography>
        </View>
        {!isNarrow && <AvatarStack counters={counters} />}
      </SwipeableRow>
    </View>
  );
});
