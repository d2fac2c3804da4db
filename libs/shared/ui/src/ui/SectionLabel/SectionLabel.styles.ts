import { StyleSheet } from 'react-native';
import { spacing } from '@fivebar/shared-theme';

export const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
