import { View } from 'react-native';
import { styles } from './CardSeparator.styles';

export function CardSeparator() {
  return <View style={styles.separator} />;
}
