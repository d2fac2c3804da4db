import { radii, spacing, type Theme } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    regularGap: { gap: spacing.sm },
    compactGap: { gap: 6 },
    row: { flexDirection: 'row' },
    // Number pads run left to right in right-to-left locales too.
    unmirroredRow: { flexDirection: 'row-reverse' },
    key: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.key,
      backgroundColor: colors.background,
    },
  });
