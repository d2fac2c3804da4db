import { radii, sizes, spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm, borderRadius: radii.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
  },
  headerWithoutHandle: { paddingEnd: spacing.md },
  nameButton: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    alignSelf: 'stretch',
    minWidth: sizes.touchTarget,
  },
  name: { flexShrink: 1 },
  headerSpace: { flexGrow: 1, alignSelf: 'stretch' },
  row: { flexDirection: 'row', alignItems: 'center' },
  inlineScore: { flex: 1 },
  // The score's line box is taller than its digits; the excess must not take the header's touches.
  scoreButton: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});
