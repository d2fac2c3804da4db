import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  saveButton: { flexGrow: 1, minWidth: 120 },
  secondaryButtons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
