import { StyleSheet } from 'react-native';
import { radii, sizes, spacing, type Theme } from '@fivebar/shared-theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    panel: {
      flexShrink: 1,
      flexDirection: 'row',
      paddingHorizontal: spacing.sm,
      paddingTop: spacing.md,
      paddingBottom: spacing.xs,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    cornerCell: { flex: 1 },
    labelViewport: { overflow: 'hidden' },
    labels: { position: 'absolute', top: 0 },
    horizontalContent: { flexGrow: 1, flexDirection: 'column' },
    row: {
      flexDirection: 'row',
      borderBottomWidth: 1,
      borderColor: colors.surfaceRaised,
    },
    totalRow: {
      flexDirection: 'row',
      borderTopWidth: sizes.rule,
      borderColor: colors.text,
    },
  });
