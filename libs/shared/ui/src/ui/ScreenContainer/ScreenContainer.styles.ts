import { StyleSheet } from 'react-native';
import { radii, sizes, spacing, type Theme } from '@fivebar/shared-theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: {
      flex: 1,
      alignItems: 'center',
      backgroundColor: colors.background,
    },
    column: { flex: 1, width: '100%' },
    limitedColumn: { maxWidth: sizes.maxContentWidth },
    body: { flex: 1 },
    overlay: {
      position: 'absolute',
      start: spacing.lg,
      end: spacing.lg,
      bottom: spacing.sm,
      gap: spacing.md,
      pointerEvents: 'box-none',
    },
    floatingAction: {
      alignSelf: 'flex-end',
      marginEnd: spacing.xs,
      marginBottom: spacing.sm,
    },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.sm,
      paddingBottom: spacing.md,
    },
    footerPanel: {
      paddingTop: spacing.md,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
  });
