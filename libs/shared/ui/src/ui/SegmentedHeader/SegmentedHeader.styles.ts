import { StyleSheet } from 'react-native';
import { spacing } from '@fivebar/shared-theme';

export const styles = StyleSheet.create({
  control: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
  },
  inlineControl: { flex: 2, marginTop: spacing.xs },
});
