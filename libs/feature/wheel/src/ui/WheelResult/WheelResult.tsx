import {
  formatCount,
  getNameLength,
  type CounterDraft,
} from '@fivebar/shared-domain';
import { CounterAvatar, Typography } from '@fivebar/shared-ui';
import { View } from 'react-native';
import { styles } from './WheelResult.styles';

const AVATAR_SIZE = 64;
const MAX_SHORT_NAME_LENGTH = 9;
const SHORT_NAME_FONT_SIZE = 38;
const LONG_NAME_FONT_SIZE = 22;
const MAX_FONT_SCALE = 1.4;

interface WheelResultProps {
  pickedCounter: CounterDraft | null;
  counterCount: number;
  isSpinning: boolean;
}

export function WheelResult({
  pickedCounter,
  counterCount,
  isSpinning,
}: WheelResultProps) {
  if (!pickedCounter) {
    return (
      <View style={styles.prompt}>
        <Typography
          variant="title"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isCentered
        >
          {isSpinning ? 'Spinning…' : 'Who goes first?'}
        </Typography>
        <Typography
          tone="muted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isCentered
        >
          {`${formatCount(counterCount, 'counter')}, equal chances`}
        </Typography>
      </View>
    );
  }

  const { name, colorHex, emoji } = pickedCounter;
  const isShortName = getNameLength(name) <= MAX_SHORT_NAME_LENGTH;
  return (
    <View accessible style={styles.result}>
      <CounterAvatar
        name={name}
        colorHex={colorHex}
        emoji={emoji}
        size={AVATAR_SIZE}
      />
      <View style={styles.text}>
        <Typography
          variant="section"
          tone="muted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          The wheel picked
        </Typography>
        <Typography
          role="heading"
          variant="title"
          fontSize={isShortName ? SHORT_NAME_FONT_SIZE : LONG_NAME_FONT_SIZE}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {name}
        </Typography>
      </View>
    </View>
  );
}
