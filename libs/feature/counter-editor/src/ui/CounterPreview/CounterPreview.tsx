import {
  formatNumber,
  normalizeName,
  type CounterDraft,
} from '@fivebar/shared-domain';
import {
  EmojiDisc,
  Icon,
  ScoreText,
  Typography,
  useCounterColors,
} from '@fivebar/shared-ui';
import { View } from 'react-native';
import { styles } from './CounterPreview.styles';

const MAX_SHORT_SCORE_LENGTH = 5;

interface CounterPreviewProps {
  draft: CounterDraft;
  score: number;
  /** One row, without − and +. */
  isCompact: boolean;
}

/** An inert picture of the counter's card. The form's fields give screen readers the same facts. */
export function CounterPreview({
  draft,
  score,
  isCompact,
}: CounterPreviewProps) {
  const { fillStyle, foregroundColor, tintColor } = useCounterColors(
    draft.colorHex,
  );
  const textProps = { color: foregroundColor, maxFontSizeMultiplier: 1.2 };
  const circleStyle = [styles.circle, { backgroundColor: tintColor }];
  const isLongScore = formatNumber(score).length > MAX_SHORT_SCORE_LENGTH;

  return (
    <View
      aria-hidden
      style={[isCompact ? styles.compactCard : styles.card, fillStyle]}
    >
      <View style={styles.nameRow}>
        <EmojiDisc emoji={draft.emoji} />
        <Typography
          {...textProps}
          variant="heading"
          fontSize={isCompact ? 19 : undefined}
          numberOfLines={1}
          style={styles.name}
        >
          {normalizeName(draft.name) || 'New counter'}
        </Typography>
        {isCompact && <ScoreText {...textProps} value={score} />}
      </View>
      {!isCompact && (
        <View style={styles.scoreRow}>
          <View style={circleStyle}>
            <Icon name="minus" size={28} color={foregroundColor} />
          </View>
          <ScoreText
            {...textProps}
            value={score}
            fontSize={isLongScore ? 34 : 48}
          />
          <View style={circleStyle}>
            <Icon name="plus" size={28} color={foregroundColor} />
          </View>
        </View>
      )}
    </View>
  );
}
