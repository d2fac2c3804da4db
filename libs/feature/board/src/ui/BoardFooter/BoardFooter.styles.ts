import { spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    // Fits a toast of two lines, so that the cards keep their size when one appears.
    minHeight: 64,
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
  },
  iconButton: { marginHorizontal: spacing.sm },
  toast: { flex: 1, paddingHorizontal: spacing.sm },
});
