import { spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

const MIN_SCORE_FIELD_WIDTH = 140;

export const styles = StyleSheet.create({
  fields: { gap: spacing.md, padding: spacing.md, paddingBottom: spacing.xs },
  scoreRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: spacing.sm,
  },
  scoreField: { flexGrow: 1, flexBasis: MIN_SCORE_FIELD_WIDTH },
  helpText: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
});
