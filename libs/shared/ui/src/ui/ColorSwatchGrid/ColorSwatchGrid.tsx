import { useMemo } from 'react';
import { View } from 'react-native';
import { getColorNames } from '@fivebar/shared-domain';
import { useActiveTheme, useThemedStyles } from '@fivebar/shared-theme';
import { getCounterColors } from '../../hooks/useCounterColors';
import { FeedbackPressable } from '../FeedbackPressable/FeedbackPressable';
import { Icon } from '../Icon/Icon';
import { createStyles } from './ColorSwatchGrid.styles';

interface ColorSwatchGridProps {
  /** The accessible name of the grid. */
  label: string;
  colors: readonly string[];
  selectedColors: readonly string[];
  onPressColor: (colorHex: string) => void;
  selectionMode?: 'single' | 'multiple';
}

export function ColorSwatchGrid({
  label,
  colors,
  selectedColors,
  onPressColor,
  selectionMode = 'single',
}: ColorSwatchGridProps) {
  const theme = useActiveTheme();
  const styles = useThemedStyles(createStyles);
  const colorNames = useMemo(() => getColorNames(colors), [colors]);
  const isSingle = selectionMode === 'single';

  return (
    <View
      role={isSingle ? 'radiogroup' : 'group'}
      aria-label={label}
      style={styles.grid}
    >
      {colors.map((colorHex, index) => {
        const isSelected = selectedColors.includes(colorHex);
        const { fillStyle, foregroundColor } = getCounterColors(
          colorHex,
          theme,
        );
        return (
          <FeedbackPressable
            key={colorHex}
            role={isSingle ? 'radio' : 'checkbox'}
            aria-label={colorNames[index]}
            aria-checked={isSelected}
            onPress={() => onPressColor(colorHex)}
            style={styles.cell}
          >
            <View style={styles.ringFrame}>
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <View style={[styles.swatch, fillStyle]}>
                  {isSelected && (
                    <Icon name="check-bold" size={22} color={foregroundColor} />
                  )}
                </View>
              </View>
            </View>
          </FeedbackPressable>
        );
      })}
    </View>
  );
}
