import { useActiveTheme, useThemedStyles } from '@fivebar/shared-theme';
import { getCounterColors } from '@fivebar/shared-ui';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from './PaletteStrip.styles';

interface PaletteStripProps {
  colors: readonly string[];
  /** Sets the size, which colors share equally. */
  style: StyleProp<ViewStyle>;
}

export function PaletteStrip({ colors, style }: PaletteStripProps) {
  const theme = useActiveTheme();
  const styles = useThemedStyles(createStyles);
  const needsOutline = colors.some(
    (colorHex) => getCounterColors(colorHex, theme).outlineColor,
  );

  return (
    <View
      aria-hidden
      style={[styles.strip, needsOutline && styles.outline, style]}
    >
      {colors.map((colorHex) => (
        <View
          key={colorHex}
          style={[styles.segment, { backgroundColor: colorHex }]}
        />
      ))}
    </View>
  );
}
