import { spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const TWO_COLUMN_MAX_WIDTH = 720;

export const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  compactStack: { gap: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
  entryColumn: { flex: 1.2 },
});
