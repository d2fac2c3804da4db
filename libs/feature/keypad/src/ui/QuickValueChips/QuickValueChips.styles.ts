import { spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  scrollView: { flex: 1 },
  chips: { alignItems: 'center', gap: spacing.xs },
  editButton: { maxWidth: '45%', paddingHorizontal: spacing.xs },
  editIconButton: { marginEnd: -spacing.sm },
});
