import { spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  crown: { marginStart: spacing.sm },
  smallCrown: { marginStart: spacing.xs, marginBottom: 2 },
});
