import { View } from 'react-native';
import { getInitial } from '@fivebar/shared-domain';
import { useCounterColors } from '../../hooks/useCounterColors';
import { Disc } from '../Disc/Disc';
import { useVisibleEmoji } from '../EmojiVisibilityProvider/EmojiVisibilityProvider';
import { styles } from './CounterAvatar.styles';

export interface CounterIdentity {
  name: string;
  colorHex: string;
  emoji: string | null;
}

interface CounterAvatarProps extends CounterIdentity {
  size?: number;
}

export function CounterAvatar({
  name,
  colorHex,
  emoji,
  size = 40,
}: CounterAvatarProps) {
  const visibleEmoji = useVisibleEmoji(emoji);
  const { fillStyle, foregroundColor } = useCounterColors(colorHex);

  if (!visibleEmoji) {
    return (
      <Disc
        text={getInitial(name)}
        size={size}
        textScale={0.46}
        textColor={foregroundColor}
        style={fillStyle}
      />
    );
  }

  const dimensions = { width: size, height: size };
  return (
    <View style={[styles.ring, dimensions, fillStyle]}>
      <Disc
        text={visibleEmoji}
        size={size - 2 * Math.round(size * 0.09)}
        textScale={0.6}
        style={styles.disc}
      />
    </View>
  );
}
