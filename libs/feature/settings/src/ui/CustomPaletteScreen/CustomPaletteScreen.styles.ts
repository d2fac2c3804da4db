import { spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  helpText: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  grid: { padding: spacing.sm },
  strip: { height: 32 },
  colorCount: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
});
