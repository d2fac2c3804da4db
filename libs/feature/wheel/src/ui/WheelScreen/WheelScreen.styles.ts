import { spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', gap: spacing.lg, padding: spacing.lg },
  shortBody: { paddingVertical: spacing.sm },
  controls: { gap: spacing.md },
  sideColumn: { flex: 1 },
  sideColumnContent: { flexGrow: 1, justifyContent: 'center' },
  sidePanel: { padding: spacing.lg },
});
