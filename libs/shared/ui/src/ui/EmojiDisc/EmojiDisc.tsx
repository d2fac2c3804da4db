import { Disc } from '../Disc/Disc';
import { useVisibleEmoji } from '../EmojiVisibilityProvider/EmojiVisibilityProvider';
import { styles } from './EmojiDisc.styles';

interface EmojiDiscProps {
  emoji: string | null;
  size?: number;
}

export function EmojiDisc({ emoji, size = 32 }: EmojiDiscProps) {
  const visibleEmoji = useVisibleEmoji(emoji);
  if (!visibleEmoji) return null;
  return (
    <Disc
      text={visibleEmoji}
      size={size}
      textScale={0.58}
      style={styles.disc}
    />
  );
}
