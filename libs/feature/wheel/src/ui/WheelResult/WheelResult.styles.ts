import { spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

// Fits a two-line name, so that the wheel keeps its size when the result appears.
const MIN_HEIGHT = 80;

export const styles = StyleSheet.create({
  prompt: { minHeight: MIN_HEIGHT, justifyContent: 'center' },
  result: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    minHeight: MIN_HEIGHT,
  },
  text: { flexShrink: 1 },
});
