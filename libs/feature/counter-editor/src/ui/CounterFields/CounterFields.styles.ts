import { sizes, spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  emojiPlaceholder: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  nameField: { flex: 1 },
  note: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
});
