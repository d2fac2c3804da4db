import { useBoard, type BoardCounter } from '@fivebar/shared-store';
import { Icon } from '@fivebar/shared-ui';
import { View } from 'react-native';
import { styles } from './LeaderCrown.styles';

interface LeaderCrownProps {
  counter: BoardCounter;
  color: string;
  size: number;
}

export function LeaderCrown({ counter, color, size }: LeaderCrownProps) {
  const isLeading = useBoard(
    ({ scores, leadingScore }) => scores.get(counter.id) === leadingScore,
  );
  if (!isLeading) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`${counter.name} leads`}
      style={styles.crown}
    >
      <Icon name="crown" size={size} color={color} />
    </View>
  );
}
