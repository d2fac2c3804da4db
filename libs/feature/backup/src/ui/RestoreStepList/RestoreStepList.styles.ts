import { spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  section: { paddingTop: spacing.xs },
  footnote: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
