import { StyleSheet } from 'react-native';
import { opacities } from '@fivebar/shared-theme';

export const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
