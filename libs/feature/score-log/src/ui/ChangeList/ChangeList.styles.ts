import { StyleSheet } from 'react-native';
import { spacing } from '@fivebar/shared-theme';

export const styles = StyleSheet.create({
  laterHeading: { marginTop: spacing.xl },
});
