import { spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  addAnotherButton: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.md,
  },
  saveButton: { flexGrow: 2, paddingHorizontal: spacing.lg },
  confirmation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  addedName: { flex: 1 },
});
