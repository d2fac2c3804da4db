import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  crown: { marginStart: 6, marginBottom: 2 },
});
