import { useThemedStyles } from '@fivebar/shared-theme';
import {
  FeedbackPressable,
  Icon,
  isRightToLeft,
  Typography,
} from '@fivebar/shared-ui';
import { View } from 'react-native';
import type { KeypadAction } from '../../keypadInput';
import { createStyles } from './KeyGrid.styles';

interface Key {
  label: string;
  icon?: 'plus-minus-variant' | 'backspace-outline';
  action: KeypadAction;
}

function createDigitKey(digit: string): Key {
  return { label: digit, action: { type: 'appendDigit', digit } };
}

const SIGN_KEY: Key = {
  label: 'Toggle minus sign',
  icon: 'plus-minus-variant',
  action: { type: 'toggleSign' },
};

const BACKSPACE_KEY: Key = {
  label: 'Backspace',
  icon: 'backspace-outline',
  action: { type: 'deleteLastCharacter' },
};

const KEY_ROWS = [
  ['1', '2', '3'].map(createDigitKey),
  ['4', '5', '6'].map(createDigitKey),
  ['7', '8', '9'].map(createDigitKey),
  [SIGN_KEY, createDigitKey('0'), BACKSPACE_KEY],
];

interface KeyGridProps {
  keyHeight: number;
  isCompact: boolean;
  canToggleSign: boolean;
  onPressKey: (action: KeypadAction) => void;
}

export function KeyGrid({
  keyHeight,
  isCompact,
  canToggleSign,
  onPressKey,
}: KeyGridProps) {
  const styles = useThemedStyles(createStyles);
  const gapStyle = isCompact ? styles.compactGap : styles.regularGap;
  const rowStyle = [
    isRightToLeft() ? styles.unmirroredRow : styles.row,
    gapStyle,
    { height: keyHeight },
  ];

  return (
    <View style={gapStyle}>
      {KEY_ROWS.map((keys, rowIndex) => (
        <View key={rowIndex} style={rowStyle}>
          {keys.map((key) => (
            <FeedbackPressable
              key={key.label}
              aria-label={key.label}
              isDisabled={key === SIGN_KEY && !canToggleSign}
              onPress={() => onPressKey(key.action)}
              style={styles.key}
            >
              {key.icon ? (
                <Icon name={key.icon} size={26} />
              ) : (
                <Typography
                  weight="medium"
                  fontSize={26}
                  maxFontSizeMultiplier={1.2}
                >
                  {key.label}
                </Typography>
              )}
            </FeedbackPressable>
          ))}
        </View>
      ))}
    </View>
  );
}
