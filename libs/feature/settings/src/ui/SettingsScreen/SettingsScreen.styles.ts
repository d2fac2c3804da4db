import { spacing } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  footnote: { paddingTop: spacing.md, paddingHorizontal: spacing.xs },
});
