import { StyleSheet } from 'react-native';
import { spacing } from '@fivebar/shared-theme';

const TOAST_CLEARANCE = 72;

export const styles = StyleSheet.create({
  content: { paddingBottom: TOAST_CLEARANCE },
  laterHeading: { marginTop: spacing.sm },
});
