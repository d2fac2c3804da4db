import { StyleSheet } from 'react-native';

export const PREVIEW_COLOR_COUNT = 6;
const PREVIEW_HEIGHT = 20;

export const styles = StyleSheet.create({
  preview: {
    width: PREVIEW_COLOR_COUNT * PREVIEW_HEIGHT,
    height: PREVIEW_HEIGHT,
  },
});
