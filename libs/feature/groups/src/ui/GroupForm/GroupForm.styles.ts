import { spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  title: { flex: 1, paddingStart: spacing.xs },
  headerButton: { minWidth: '30%' },
});
