import { formatCount } from '@fivebar/shared-domain';
import type { BoardCounter } from '@fivebar/shared-store';
import { useState, type ComponentProps } from 'react';
import { Pressable, View, type LayoutChangeEvent } from 'react-native';
import Animated from 'react-native-reanimated';
import { WheelFace } from '../WheelFace/WheelFace';
import { WheelPointer } from '../WheelPointer/WheelPointer';
import { styles } from './Wheel.styles';

// Fractions of the wheel's diameter.
const POINTER_HEIGHT_RATIO = 0.11;
const POINTER_OVERHANG_RATIO = 0.05;

interface WheelProps {
  counters: readonly BoardCounter[];
  rotationStyle: ComponentProps<typeof Animated.View>['style'];
  onPress: () => void;
}

/** Draws the largest wheel that fits its container. */
export function Wheel({ counters, rotationStyle, onPress }: WheelProps) {
  const [diameter, setDiameter] = useState(0);

  function measureContainer({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const heightLimit = height / (1 + POINTER_OVERHANG_RATIO);
    setDiameter(Math.floor(Math.min(width, heightLimit)));
  }

  const frameLayout = { paddingTop: diameter * POINTER_OVERHANG_RATIO };

  return (
    <View
      accessible
      role="img"
      aria-label={`Wheel with ${formatCount(counters.length, 'counter')}`}
      onLayout={measureContainer}
      style={styles.container}
    >
      {diameter > 0 && (
        // A shortcut for touch. Screen readers and keyboards use the Spin button.
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onPress}
          style={[styles.frame, frameLayout]}
        >
          <Animated.View
            testID="wheel-rotor"
            renderToHardwareTextureAndroid
            shouldRasterizeIOS
            style={rotationStyle}
          >
            <WheelFace counters={counters} diameter={diameter} />
          </Animated.View>
          <View style={styles.pointer}>
            <WheelPointer height={diameter * POINTER_HEIGHT_RATIO} />
          </View>
        </Pressable>
      )}
    </View>
  );
}
