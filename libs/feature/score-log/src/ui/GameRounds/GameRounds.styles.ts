import { StyleSheet } from 'react-native';
import { spacing } from '@fivebar/shared-theme';

export const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
