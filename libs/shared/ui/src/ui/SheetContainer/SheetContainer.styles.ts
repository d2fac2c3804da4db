import { StyleSheet } from 'react-native';
import { radii, sizes, spacing, type Theme } from '@fivebar/shared-theme';

const GRABBER_WIDTH = 36;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      pointerEvents: 'box-none',
    },
    toast: {
      width: '92%',
      maxWidth: sizes.maxSheetWidth,
      marginBottom: spacing.sm,
    },
    sheet: {
      flexShrink: 1,
      width: '100%',
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingHorizontal: spacing.sm,
    },
    tallHeader: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
    grabber: {
      position: 'absolute',
      top: 6,
      start: '50%',
      width: GRABBER_WIDTH,
      height: 4,
      marginStart: -GRABBER_WIDTH / 2,
      borderRadius: radii.pill,
      backgroundColor: colors.outline,
    },
    title: { flex: 1, paddingHorizontal: spacing.md },
    headerContent: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingStart: spacing.sm,
      paddingEnd: spacing.xs,
    },
    body: { flexGrow: 0 },
    bodyContent: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.md,
    },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
      paddingBottom: spacing.md,
    },
  });
