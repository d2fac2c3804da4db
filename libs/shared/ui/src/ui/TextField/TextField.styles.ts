import { StyleSheet } from 'react-native';
import {
  fontFamilies,
  sizes,
  spacing,
  type Theme,
} from '@fivebar/shared-theme';

const BORDER_WIDTH = 2;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: BORDER_WIDTH,
      borderColor: colors.background,
      borderRadius: sizes.control / 2,
      backgroundColor: colors.background,
    },
    fieldOnBackground: {
      borderColor: colors.surface,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.danger },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.control - 2 * BORDER_WIDTH,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      outlineStyle: 'solid',
      outlineWidth: 0,
      color: colors.text,
      fontFamily: fontFamilies.medium,
      fontSize: 19,
    },
    multiline: {
      minHeight: 96,
      paddingVertical: spacing.md,
      textAlignVertical: 'top',
    },
    // Unlike Text, TextInput does not mirror its alignment.
    rightAligned: { textAlign: 'right' },
    centered: { paddingHorizontal: spacing.xs, textAlign: 'center' },
    length: { flexShrink: 0, marginEnd: spacing.lg },
  });
