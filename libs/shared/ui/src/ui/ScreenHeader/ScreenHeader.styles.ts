import { StyleSheet } from 'react-native';
import { sizes, spacing, type Theme } from '@fivebar/shared-theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      minHeight: 48,
      paddingHorizontal: spacing.sm,
    },
    leading: { minWidth: sizes.touchTarget, alignItems: 'center' },
    actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    titleRow: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.lg,
    },
    inlineTitleRow: { flex: 1, paddingHorizontal: spacing.sm },
    title: { flex: 1 },
    subtitle: { maxWidth: '40%' },
    rule: {
      height: sizes.rule,
      marginTop: spacing.xs,
      marginHorizontal: spacing.lg,
      backgroundColor: colors.text,
    },
  });
