import { fontFamilies } from '@fivebar/shared-theme';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  score: {
    flexShrink: 0,
    fontFamily: fontFamilies.semibold,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
    textAlign: 'center',
    writingDirection: 'ltr',
  },
});
