import { StyleSheet } from 'react-native';
import { radii, sizes, spacing, type Theme } from '@fivebar/shared-theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    overlay: { flex: 1 },
    frame: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xl,
      pointerEvents: 'box-none',
    },
    dialog: {
      flexShrink: 1,
      width: '100%',
      maxWidth: sizes.maxDialogWidth,
      gap: spacing.lg,
      padding: 20,
      borderRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    body: { flexGrow: 0 },
    content: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  });
