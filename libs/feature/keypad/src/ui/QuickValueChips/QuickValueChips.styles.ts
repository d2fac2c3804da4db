import { spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  scrollView: { flex: 1 },
  chips: { alignItems: 'center', gap: 6 },
  editButton: { maxWidth: '45%', paddingHorizontal: spacing.xs },
});
