import { spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.sm },
  fullBleed: { marginHorizontal: -spacing.lg },
  inset: { paddingHorizontal: spacing.lg },
});
