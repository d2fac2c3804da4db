import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // React Native mirrors left in a right-to-left layout, and useSlotStyle mirrors translateX.
  slot: { position: 'absolute', top: 0, left: 0 },
});
