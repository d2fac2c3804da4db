import { useThemedStyles } from '@fivebar/shared-theme';
import { Icon, IconButton, ScoreText } from '@fivebar/shared-ui';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { createStyles } from './QuickValueRow.styles';

const MOVE_UP_ACTION = { name: 'Move up', label: 'Move up' };
const MOVE_DOWN_ACTION = { name: 'Move down', label: 'Move down' };

interface QuickValueRowProps {
  value: number;
  isFirst: boolean;
  isLast: boolean;
  onMove: (offset: -1 | 1) => void;
  onDelete: () => void;
}

export function QuickValueRow({
  value,
  isFirst,
  isLast,
  onMove,
  onDelete,
}: QuickValueRowProps) {
  const styles = useThemedStyles(createStyles);
  const moveActions = [
    ...(isFirst ? [] : [MOVE_UP_ACTION]),
    ...(isLast ? [] : [MOVE_DOWN_ACTION]),
  ];

  return (
    <View style={styles.row}>
      <Sortable.Handle>
        <View
          accessible
          role="button"
          aria-label={`Reorder ${value}`}
          accessibilityActions={moveActions}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(nativeEvent.actionName === MOVE_UP_ACTION.name ? -1 : 1)
          }
          style={styles.handle}
        >
          <Icon name="drag" tone="muted" />
        </View>
      </Sortable.Handle>
      <View style={styles.value}>
        <ScoreText value={value} />
      </View>
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${value}`}
        tone="muted"
        onPress={onDelete}
      />
    </View>
  );
}
