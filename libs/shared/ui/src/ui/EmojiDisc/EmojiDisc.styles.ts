import { StyleSheet } from 'react-native';
import { fixedColors } from '@fivebar/shared-theme';

export const styles = StyleSheet.create({
  disc: { backgroundColor: fixedColors.emojiDisc },
});
