import { formatDelta, formatNumber } from '@fivebar/shared-domain';
import { isolateLeftToRight } from '../../layoutDirection';
import { Typography, type TypographyProps } from '../Typography/Typography';
import { styles } from './ScoreText.styles';

interface ScoreTextProps extends Omit<TypographyProps, 'children'> {
  /** A number to format, or numeric text that is already formatted, such as "210 + 35". */
  value: number | string;
  /** Shows a plus sign before a positive value. */
  isDelta?: boolean;
}

export function ScoreText({
  value,
  isDelta = false,
  style,
  ...textProps
}: ScoreTextProps) {
  const formatValue = isDelta ? formatDelta : formatNumber;
  const text = typeof value === 'number' ? formatValue(value) : value;
  return (
    <Typography
      variant="heading"
      numberOfLines={1}
      {...textProps}
      style={[styles.score, style]}
    >
      {isolateLeftToRight(text)}
    </Typography>
  );
}
