import { spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  preview: { height: 20 },
  customRow: { flexDirection: 'row' },
  customOption: { flex: 1, paddingEnd: 0 },
  editButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingEnd: spacing.lg,
  },
});
