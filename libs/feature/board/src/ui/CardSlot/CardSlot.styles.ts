import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // In a right-to-left layout, useSlotStyle mirrors translateX.
  slot: { position: 'absolute', top: 0, start: 0 },
});
