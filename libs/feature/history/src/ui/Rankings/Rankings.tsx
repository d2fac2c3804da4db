import { memo } from 'react';
import { View } from 'react-native';
import { formatScore, type ResultEntry } from '@fivebar/shared-domain';
import {
  CounterAvatar,
  EmojiDisc,
  Icon,
  ScoreText,
  Typography,
  useCounterColors,
} from '@fivebar/shared-ui';
import { getCounterIdentity, getScoreFontSize } from '../../resultEntries';
import { styles } from './Rankings.styles';

const MAX_NUMBER_FONT_SCALE = 1.3;
const MAX_LARGE_NAME_LENGTH = 12;

function getEntryLabel({ rank, counterName, score }: ResultEntry): string {
  return `Rank ${rank}, ${counterName}, ${formatScore(score)}`;
}

function WinnerBand({ entry }: { entry: ResultEntry }) {
  const { rank, counterName, colorHex, emoji, score } = entry;
  const { fillStyle, foregroundColor } = useCounterColors(colorHex);
  return (
    <View
      accessible
      role="listitem"
      aria-label={getEntryLabel(entry)}
      style={[styles.row, styles.winnerBand, fillStyle]}
    >
      <ScoreText
        value={rank}
        fontSize={24}
        color={foregroundColor}
        isCentered
        maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
        style={styles.rank}
      />
      <EmojiDisc emoji={emoji} size={48} />
      <View style={styles.name}>
        <View style={styles.winnerLabel}>
          <Icon name="crown" size={16} color={foregroundColor} />
          <Typography
            variant="section"
            color={foregroundColor}
            maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
          >
            Winner
          </Typography>
        </View>
        <Typography
          variant="heading"
          fontSize={counterName.length > MAX_LARGE_NAME_LENGTH ? 17 : 23}
          color={foregroundColor}
        >
          {counterName}
        </Typography>
      </View>
      <ScoreText
        value={score}
        fontSize={getScoreFontSize(score, 34)}
        color={foregroundColor}
        maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
        style={styles.score}
      />
    </View>
  );
}

function RankingRow({ entry }: { entry: ResultEntry }) {
  return (
    <View
      accessible
      role="listitem"
      aria-label={getEntryLabel(entry)}
      style={styles.row}
    >
      <ScoreText
        value={entry.rank}
        fontSize={19}
        tone="muted"
        isCentered
        maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
        style={styles.rank}
      />
      <CounterAvatar {...getCounterIdentity(entry)} />
      <Typography variant="label" fontSize={18} style={styles.name}>
        {entry.counterName}
      </Typography>
      <ScoreText
        value={entry.score}
        fontSize={getScoreFontSize(entry.score, 24)}
        maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
        style={styles.score}
      />
    </View>
  );
}

export const Rankings = memo(function Rankings({
  entries,
}: {
  entries: readonly ResultEntry[];
}) {
  return (
    <View role="list" aria-label="Rankings" style={styles.list}>
      {entries.map((entry) =>
        entry.rank === 1 ? (
          <WinnerBand key={entry.id} entry={entry} />
        ) : (
          <RankingRow key={entry.id} entry={entry} />
        ),
      )}
    </View>
  );
});
