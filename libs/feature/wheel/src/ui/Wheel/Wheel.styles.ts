import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    // The corners of the rotated square would otherwise extend the screen and cover controls.
    overflow: 'hidden',
  },
  frame: { position: 'absolute', alignItems: 'center' },
  pointer: { position: 'absolute', top: 0 },
});
