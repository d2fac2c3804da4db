import { StyleSheet } from 'react-native';
import { spacing } from '@fivebar/shared-theme';

export const styles = StyleSheet.create({
  card: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
  },
  description: { flex: 1 },
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  names: { flexShrink: 1 },
  nameList: { paddingHorizontal: spacing.xs },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
