import { spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  // Equal widths, so that the buttons keep their positions when a label changes.
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
