import { StyleSheet } from 'react-native';
import { spacing } from '@fivebar/shared-theme';

export const layoutStyles = StyleSheet.create({
  /** The contentContainerStyle of a list or scroll view below ScreenHeader. */
  screenContent: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  /** A button in buttonRow. Buttons share the width, and wrap when their labels do not fit. */
  rowButton: { flexGrow: 1, minWidth: '45%' },
});
