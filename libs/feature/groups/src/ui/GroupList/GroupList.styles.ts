import { StyleSheet } from 'react-native';

const FLOATING_ACTION_CLEARANCE = 96;

export const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_ACTION_CLEARANCE },
});
