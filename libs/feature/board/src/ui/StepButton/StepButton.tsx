import type { BoardCounter } from '@fivebar/shared-store';
import { Icon, useCounterColors } from '@fivebar/shared-ui';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useStepGesture } from '../../hooks/useStepGesture';
import type { CardLayout } from '../../layout/cardLayout';
import { styles } from './StepButton.styles';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface StepButtonProps {
  counter: BoardCounter;
  icon: 'minus' | 'plus';
  layout: CardLayout;
  onPress: () => void;
}

/** − or +. Its pressed look is an animated style, so a press does not render it. */
export function StepButton({
  counter,
  icon,
  layout,
  onPress,
}: StepButtonProps) {
  const { foregroundColor, tintColor } = useCounterColors(counter.colorHex);
  const label =
    icon === 'plus'
      ? `Add 1 to ${counter.name}`
      : `Subtract 1 from ${counter.name}`;
  const { tapGesture, pressStyle } = useStepGesture(onPress, label);
  const size = layout.stepCircleSize;
  const circleStyle = { width: size, height: size, backgroundColor: tintColor };

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View
        accessible
        focusable
        role="button"
        aria-label={label}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onPress}
        style={[styles.button, layout.stepArea]}
      >
        <Animated.View style={[styles.circle, circleStyle, pressStyle]}>
          <Icon
            name={icon}
            size={Math.max(22, Math.round(size / 2))}
            color={foregroundColor}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
