import { StyleSheet } from 'react-native';
import { spacing } from '@fivebar/shared-theme';

export const styles = StyleSheet.create({
  largeTable: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  sizeNote: { paddingTop: spacing.sm },
});
