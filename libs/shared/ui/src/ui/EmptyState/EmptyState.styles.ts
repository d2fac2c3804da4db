import { StyleSheet } from 'react-native';
import { spacing } from '@fivebar/shared-theme';

export const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  helpText: { maxWidth: 300 },
  primaryAction: { paddingHorizontal: spacing.xl },
  actions: { alignItems: 'center', gap: spacing.sm, marginTop: spacing.md },
});
