import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

// The longest pause between two taps that Android counts as a double tap.
const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Covers its parent with a transparent view that absorbs touches for a moment after mounting. */
export function TapShield() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive && <TouchAbsorber />;
}

function TouchAbsorber() {
  // On Android, Gesture Handler passes touches through a transparent view that has no gesture.
  const tapGesture = useTapGesture({});
  return (
    <GestureDetector gesture={tapGesture}>
      <View
        testID="tap-shield"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
