import {
  formatCount,
  getNameLength,
  type CounterDraft,
} from '@fivebar/shared-domain';
import { CounterAvatar, Typography } from '@fivebar/shared-ui';
import { View } from 'react-native';
import { styles } from './WheelResult.styles';

const AVATAR_SIZE = 64;
const MAX_FONT_SCALE = 1.2;

function getNameFontSize(name: string): number {
  const length = getNameLength(name);
  if (length <= 9) return 38;
  return length <= 20 ? 22 : 18;
}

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
          fontSize={getNameFontSize(name)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {name}
        </Typography>
      </View>
    </View>
  );
}
