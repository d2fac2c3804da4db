import { Text, type TextProps } from 'react-native';
import {
  fontFamilies,
  getFontMetrics,
  getMaxFontScale,
  textStyles,
  type FontWeightName,
  type TextVariant,
} from '@fivebar/shared-theme';
import { useToneColor, type Tone } from '../../hooks/useToneColor';
import { styles } from './Typography.styles';

export interface TypographyProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Overrides tone, for text on a counter's color. */
  color?: string;
  weight?: FontWeightName;
  /** Overrides the variant's font size and line height. */
  fontSize?: number;
  isCentered?: boolean;
}

export function Typography({
  variant = 'body',
  tone,
  color,
  weight,
  fontSize,
  isCentered = false,
  style,
  ...textProps
}: TypographyProps) {
  const toneColor = useToneColor(tone);
  const textStyle = [
    styles.text,
    textStyles[variant],
    { color: color ?? toneColor },
    weight && { fontFamily: fontFamilies[weight] },
    fontSize !== undefined && getFontMetrics(fontSize),
    isCentered && styles.centered,
    style,
  ];
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(
        fontSize ?? textStyles[variant].fontSize,
      )}
      {...textProps}
      style={textStyle}
    />
  );
}
