import { StyleSheet } from 'react-native';
import { spacing } from '@fivebar/shared-theme';

export const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  shortContent: { gap: spacing.sm, paddingVertical: spacing.sm },
  helpText: { maxWidth: 300 },
  primaryAction: { paddingHorizontal: spacing.xl },
  actions: { alignItems: 'center', gap: spacing.sm, marginTop: spacing.md },
  shortActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: spacing.xs,
  },
});
