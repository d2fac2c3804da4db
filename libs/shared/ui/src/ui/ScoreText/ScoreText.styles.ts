import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  score: { fontVariant: ['tabular-nums'], writingDirection: 'ltr' },
});
