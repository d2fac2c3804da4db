import { useActiveTheme } from '@fivebar/shared-theme';
import Svg, { Path } from 'react-native-svg';

const POINTER_PATH = 'M 6 4 H 34 L 20 36 Z';

export function WheelPointer({ height }: { height: number }) {
  const { colors } = useActiveTheme();
  return (
    <Svg
      testID="wheel-pointer"
      width={height}
      height={height}
      viewBox="0 0 40 40"
    >
      <Path
        d={POINTER_PATH}
        stroke={colors.background}
        strokeWidth={8}
        strokeLinejoin="round"
      />
      <Path
        d={POINTER_PATH}
        fill={colors.text}
        stroke={colors.text}
        strokeWidth={4}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
