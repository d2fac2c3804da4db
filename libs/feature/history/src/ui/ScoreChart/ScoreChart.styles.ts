import { StyleSheet } from 'react-native';
import { spacing, type Theme } from '@fivebar/shared-theme';

const ZERO_LINE_WIDTH = 2;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chart: { gap: spacing.sm, marginHorizontal: spacing.sm },
    zeroLine: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: ZERO_LINE_WIDTH,
      marginStart: -ZERO_LINE_WIDTH / 2,
      backgroundColor: colors.outline,
    },
    labels: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
    },
    // Opaque, to interrupt the zero line where it would cross the text.
    label: {
      flexDirection: 'row',
      flexShrink: 1,
      alignItems: 'center',
      gap: spacing.sm,
      backgroundColor: colors.surface,
    },
    name: { flexShrink: 1 },
    score: { flexShrink: 0, backgroundColor: colors.surface },
    mirrored: { transform: [{ scaleX: -1 }] },
  });
