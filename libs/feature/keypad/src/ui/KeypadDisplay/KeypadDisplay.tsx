import { formatNumber } from '@fivebar/shared-domain';
import {
  requireCounter,
  useBoard,
  useQuery,
  type BoardCounter,
} from '@fivebar/shared-store';
import {
  EmojiDisc,
  ScoreText,
  Typography,
  useCounterColors,
} from '@fivebar/shared-ui';
import { View } from 'react-native';
import type { KeypadInput } from '../../keypadInput';
import { formatEntry, getPreview } from '../../keypadText';
import { styles } from './KeypadDisplay.styles';

const MAX_SHORT_ENTRY_DIGIT_COUNT = 4;

const REGULAR_SIZES = {
  disc: 32,
  name: 21,
  preview: 17,
  entry: 56,
  longEntry: 40,
};
const COMPACT_SIZES = {
  disc: 24,
  name: 17,
  preview: 15,
  entry: 30,
  longEntry: 28,
};

interface KeypadDisplayProps {
  /** Render with key={counter.id}: the round's score is read on mount and after commits. */
  counter: BoardCounter;
  input: KeypadInput;
  round: number | undefined;
  progressText: string | undefined;
  isCompact: boolean;
}

export function KeypadDisplay({
  counter,
  input,
  round,
  progressText,
  isCompact,
}: KeypadDisplayProps) {
  const { fillStyle, foregroundColor } = useCounterColors(counter.colorHex);
  const totalScore = useBoard(
    (board) => requireCounter(board, counter.id).score,
  );
  const roundScore = useQuery((queries) =>
    round === undefined ? null : queries.getRoundScore(counter.id, round),
  );

  const preview = getPreview(input, roundScore ?? totalScore, totalScore);
  const captions = [
    round !== undefined && `Round ${formatNumber(round)}`,
    preview.isClamped ? 'Score limit' : progressText,
  ];
  const sizes = isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const isLongEntry = input.digits.length > MAX_SHORT_ENTRY_DIGIT_COUNT;
  const textProps = { color: foregroundColor, maxFontSizeMultiplier: 1.2 };

  return (
    <View
      style={[
        styles.card,
        isCompact ? styles.compactCard : styles.regularCard,
        fillStyle,
      ]}
    >
      <View style={styles.row}>
        <EmojiDisc emoji={counter.emoji} size={sizes.disc} />
        <Typography
          {...textProps}
          role="heading"
          variant="heading"
          fontSize={sizes.name}
          numberOfLines={1}
          style={styles.flexibleText}
        >
          {counter.name}
        </Typography>
        <ScoreText
          {...textProps}
          value={preview.text}
          variant="label"
          fontSize={sizes.preview}
          adjustsFontSizeToFit
          style={styles.numericText}
        />
      </View>
      <View style={[styles.row, styles.entryRow]}>
        <Typography
          {...textProps}
          variant="caption"
          weight="medium"
          numberOfLines={1}
          style={styles.flexibleText}
        >
          {captions.filter(Boolean).join(' · ')}
        </Typography>
        <ScoreText
          {...textProps}
          value={formatEntry(input)}
          fontSize={isLongEntry ? sizes.longEntry : sizes.entry}
          aria-live="polite"
          weight={input.digits === '' ? 'regular' : 'semibold'}
          style={styles.numericText}
        />
      </View>
    </View>
  );
}
