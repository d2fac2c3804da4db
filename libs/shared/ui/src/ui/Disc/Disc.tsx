import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Typography } from '../Typography/Typography';
import { styles } from './Disc.styles';

interface DiscProps {
  text: string;
  size: number;
  /** The font size as a fraction of size. */
  textScale: number;
  textColor?: string;
  style: StyleProp<ViewStyle>;
}

/** A decorative circle around a short text. */
export function Disc({ text, size, textScale, textColor, style }: DiscProps) {
  const dimensions = { width: size, height: size };
  return (
    <View aria-hidden style={[styles.disc, dimensions, style]}>
      <Typography
        weight="semibold"
        fontSize={Math.round(size * textScale)}
        color={textColor}
        allowFontScaling={false}
        isCentered
      >
        {text}
      </Typography>
    </View>
  );
}
