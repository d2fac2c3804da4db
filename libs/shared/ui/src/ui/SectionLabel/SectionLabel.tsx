import { Typography, type TypographyProps } from '../Typography/Typography';
import { styles } from './SectionLabel.styles';

export function SectionLabel({ style, ...textProps }: TypographyProps) {
  return (
    <Typography
      variant="section"
      tone="muted"
      role="heading"
      maxFontSizeMultiplier={1.5}
      {...textProps}
      style={[styles.label, style]}
    />
  );
}
