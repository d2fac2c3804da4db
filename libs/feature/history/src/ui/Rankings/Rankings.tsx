import { memo } from 'react';
import { View } from 'react-native';
import { formatNumber, type ResultEntry } from '@fivebar/shared-domain';
import {
  CounterAvatar,
  EmojiDisc,
  Icon,
  ScoreText,
  Typography,
  useCounterColors,
} from '@fivebar/shared-ui';
import { getCounterIdentity } from '../../resultEntries';
import { styles } from './Rankings.styles';

const MAX_NUMBER_FONT_SCALE = 1.3;

function getEntryLabel({ rank, counterName, score }: ResultEntry): string {
  return `Rank ${rank}, ${counterName}, ${formatNumber(score)}`;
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
      <EmojiDisc emoji={emoji} size={44} />
      <View style={styles.winnerSummary}>
        <View style={styles.winnerName}>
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
            color={foregroundColor}
            maxFontSizeMultiplier={1.5}
          >
            {counterName}
          </Typography>
        </View>
        <ScoreText
          value={score}
          fontSize={32}
          color={foregroundColor}
          maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
        />
      </View>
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
      <Typography
        variant="label"
        maxFontSizeMultiplier={1.5}
        style={styles.name}
      >
        {entry.counterName}
      </Typography>
      <ScoreText
        value={entry.score}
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
