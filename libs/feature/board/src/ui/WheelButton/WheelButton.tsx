import { MIN_WHEEL_COUNTER_COUNT } from '@fivebar/shared-domain';
import { useAppNavigation } from '@fivebar/shared-navigation';
import { useBoard } from '@fivebar/shared-store';
import { sizes, useActiveTheme } from '@fivebar/shared-theme';
import { FeedbackPressable } from '@fivebar/shared-ui';
import Svg, { Circle, Path } from 'react-native-svg';
import { styles } from './WheelButton.styles';

const SPOKES_PATH = 'M3 13h18M7.5 5.2l9 15.6M16.5 5.2l-9 15.6';
const POINTER_PATH = 'M8.4 0.6h7.2L12 7z';

/** Draws its own icon, because the icon font has no prize wheel. */
export function WheelButton() {
  const navigation = useAppNavigation();
  const color = useActiveTheme().colors.text;
  const counterCount = useBoard(({ counters }) => counters.length);
  return (
    <FeedbackPressable
      aria-label="Random wheel"
      isDisabled={counterCount < MIN_WHEEL_COUNTER_COUNT}
      onPress={() => navigation.navigate('Wheel')}
      style={styles.button}
    >
      <Svg width={sizes.icon} height={sizes.icon} viewBox="0 0 24 24">
        <Circle
          cx={12}
          cy={13}
          r={9}
          fill="none"
          stroke={color}
          strokeWidth={1.9}
        />
        <Path d={SPOKES_PATH} stroke={color} strokeWidth={1.5} />
        <Path d={POINTER_PATH} fill={color} />
      </Svg>
    </FeedbackPressable>
  );
}
