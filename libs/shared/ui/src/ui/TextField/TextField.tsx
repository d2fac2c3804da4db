import { useState, type ComponentRef, type Ref } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { getNameLength } from '@fivebar/shared-domain';
import { useActiveTheme, useThemedStyles } from '@fivebar/shared-theme';
import { isRightToLeft } from '../../layoutDirection';
import { useIsNarrowForText } from '../../hooks/useIsNarrowForText';
import { FieldError } from '../FieldError/FieldError';
import { ScoreText } from '../ScoreText/ScoreText';
import { SectionLabel } from '../SectionLabel/SectionLabel';
import { createStyles } from './TextField.styles';

export type TextFieldRef = ComponentRef<typeof TextInput>;

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  /** Defaults to label. */
  accessibilityLabel?: string;
  /** Shows the length of value in graphemes, as in "5/30". It does not truncate value. */
  lengthLimit?: number;
  error?: string | null;
  /** For a field in a row, whose parent renders FieldError across the row's width. */
  isErrorTextHidden?: boolean;
  isCentered?: boolean;
  /** The color behind the field. */
  placement?: 'surface' | 'background';
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextFieldRef>;
}

export function TextField({
  label,
  value,
  accessibilityLabel = label,
  lengthLimit,
  error,
  isErrorTextHidden = false,
  isCentered = false,
  placement = 'surface',
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, isDark } = useActiveTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const isNarrowForText = useIsNarrowForText();
  const length = getNameLength(value);
  const isTooLong = lengthLimit !== undefined && length > lengthLimit;

  return (
    <View style={style}>
      <SectionLabel aria-hidden>{label}</SectionLabel>
      <View
        style={[
          styles.field,
          placement === 'background' && styles.fieldOnBackground,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={accessibilityLabel}
          accessibilityHint={error ?? undefined}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          selectionColor={colors.outline}
          maxFontSizeMultiplier={1.6}
          disableFullscreenUI
          {...inputProps}
          value={value}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isRightToLeft() && styles.rightAligned,
            isCentered && styles.centered,
          ]}
        />
        {lengthLimit !== undefined && (isTooLong || !isNarrowForText) && (
          <ScoreText
            value={`${length}/${lengthLimit}`}
            variant="caption"
            tone={isTooLong ? 'danger' : 'muted'}
            maxFontSizeMultiplier={1.3}
            style={styles.length}
          />
        )}
      </View>
      {!isErrorTextHidden && <FieldError message={error} />}
    </View>
  );
}
