import { StyleSheet } from 'react-native';
import { radii } from '@fivebar/shared-theme';

export const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
