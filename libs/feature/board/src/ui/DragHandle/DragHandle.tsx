import { useActions, type BoardCounter } from '@fivebar/shared-store';
import { announceMessage, Icon, useCounterColors } from '@fivebar/shared-ui';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDragGesture } from '../../hooks/useDragGesture';
import type { DragController } from '../../hooks/useGridDrag';
import type { GridLayout } from '../../layout/gridLayout';
import { styles } from './DragHandle.styles';

interface DragHandleProps {
  counter: BoardCounter;
  grid: GridLayout;
  dragController: DragController;
}

export function DragHandle({ counter, grid, dragController }: DragHandleProps) {
  const { id, name, position, colorHex } = counter;
  const { moveCounter } = useActions();
  const { foregroundColor } = useCounterColors(colorHex);
  const gesture = useDragGesture(counter, grid, dragController);

  const moves = [
    { label: 'Move up', toPosition: position - 1 },
    { label: 'Move down', toPosition: position + 1 },
  ].filter(
    ({ toPosition }) => toPosition >= 0 && toPosition < grid.counterCount,
  );

  const handleAction = ({ nativeEvent }: AccessibilityActionEvent) => {
    const move = moves.find(({ label }) => label === nativeEvent.actionName);
    if (move && moveCounter(id, move.toPosition)) {
      announceMessage(
        `${name}, ${move.toPosition + 1} of ${grid.counterCount}`,
      );
    }
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={`Reorder ${name}`}
        accessibilityActions={moves.map(({ label }) => ({
          name: label,
          label,
        }))}
        onAccessibilityAction={handleAction}
        collapsable={false}
        style={styles.handle}
      >
        <Icon name="drag" size={22} color={foregroundColor} />
      </View>
    </GestureDetector>
  );
}
