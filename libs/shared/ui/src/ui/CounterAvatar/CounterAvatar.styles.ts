import { StyleSheet } from 'react-native';
import { fixedColors, radii } from '@fivebar/shared-theme';

export const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disc: { backgroundColor: fixedColors.avatarDisc },
});
