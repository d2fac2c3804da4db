import { View } from 'react-native';
import { useThemedStyles } from '@fivebar/shared-theme';
import { isolateLeftToRight } from '../../layoutDirection';
import {
  CounterAvatar,
  type CounterIdentity,
} from '../CounterAvatar/CounterAvatar';
import { Disc } from '../Disc/Disc';
import { createStyles } from './AvatarStack.styles';

/** The width of each avatar that the next one leaves visible, which fits its initial. */
const VISIBLE_WIDTH = 23;

interface AvatarStackProps {
  counters: readonly CounterIdentity[];
  /** Defaults to counters.length. Counters beyond the visible avatars are shown as "+N". */
  totalCount?: number;
  maxVisibleCount?: number;
  size?: number;
}

export function AvatarStack({
  counters,
  totalCount = counters.length,
  maxVisibleCount = 3,
  size = 34,
}: AvatarStackProps) {
  const styles = useThemedStyles(createStyles);
  const visibleCounters = counters.slice(0, maxVisibleCount);
  const overlap = { marginStart: VISIBLE_WIDTH - size };
  const overflowCount = totalCount - visibleCounters.length;

  return (
    <View aria-hidden style={styles.stack}>
      {visibleCounters.map(({ name, colorHex, emoji }, index) => (
        <View key={index} style={[styles.item, index > 0 && overlap]}>
          <CounterAvatar
            name={name}
            colorHex={colorHex}
            emoji={emoji}
            size={size}
          />
        </View>
      ))}
      {overflowCount > 0 && (
        <View style={[styles.item, overlap]}>
          <Disc
            text={isolateLeftToRight(`+${overflowCount}`)}
            size={size}
            textScale={overflowCount > 99 ? 0.32 : 0.4}
            style={styles.overflow}
          />
        </View>
      )}
    </View>
  );
}
