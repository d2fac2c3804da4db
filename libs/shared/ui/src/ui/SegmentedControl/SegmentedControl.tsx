import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useThemedStyles } from '@fivebar/shared-theme';
import type { Tone } from '../../hooks/useToneColor';
import { FeedbackPressable } from '../FeedbackPressable/FeedbackPressable';
import { Typography } from '../Typography/Typography';
import { createStyles } from './SegmentedControl.styles';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Draws the segment's content in place of label, which remains the accessible name. */
  renderLabel?: (tone: Tone) => ReactNode;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group of options. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'onAccent' : 'default';
        return (
          <FeedbackPressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.renderLabel?.(tone) ?? (
                <Typography
                  fontSize={16}
                  weight="medium"
                  tone={tone}
                  maxFontSizeMultiplier={1.3}
                  isCentered
                >
                  {option.label}
                </Typography>
              )}
            </View>
          </FeedbackPressable>
        );
      })}
    </View>
  );
}
