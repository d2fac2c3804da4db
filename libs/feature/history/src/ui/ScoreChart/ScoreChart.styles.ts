import { StyleSheet } from 'react-native';
import { spacing } from '@fivebar/shared-theme';

export const styles = StyleSheet.create({
  chart: { gap: spacing.sm, marginHorizontal: spacing.sm },
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: 2,
  },
  name: { flex: 1 },
  score: { flexShrink: 0 },
});
