import { spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
  buttonRow: { flexDirection: 'row', gap: spacing.sm },
  headerButtonRow: { flex: 1.5 },
});
