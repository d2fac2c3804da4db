import { StyleSheet } from 'react-native';
import { spacing } from '@fivebar/shared-theme';

export const styles = StyleSheet.create({
  cell: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  nameCell: { justifyContent: 'flex-start', gap: 2, paddingBottom: spacing.xs },
  name: { alignSelf: 'stretch', paddingHorizontal: spacing.xs },
  labelCell: { alignItems: 'center', justifyContent: 'center' },
});
