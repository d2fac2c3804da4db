import { memo } from 'react';
import { View } from 'react-native';
import {
  formatDelta,
  formatNumber,
  type ScoreChange,
} from '@fivebar/shared-domain';
import { useBoard } from '@fivebar/shared-store';
import { useThemedStyles } from '@fivebar/shared-theme';
import {
  CounterAvatar,
  isolateLeftToRight,
  ScoreText,
  Typography,
  useIsNarrowForText,
} from '@fivebar/shared-ui';
import { formatChangeDetail } from '../../changeDetail';
import { createStyles } from './ChangeRow.styles';

interface ChangeRowProps {
  change: ScoreChange;
  /** Consecutive rows form one card; its first and last rows have the rounded corners. */
  isFirst: boolean;
  isLast: boolean;
}

export const ChangeRow = memo(function ChangeRow({
  change,
  isFirst,
  isLast,
}: ChangeRowProps) {
  const styles = useThemedStyles(createStyles);
  const isNarrowForText = useIsNarrowForText();
  const tracksRounds = useBoard(({ group }) => group.tracksRounds);
  const counter = useBoard(({ counters }) =>
    counters.find(({ id }) => id === change.counterId),
  );
  if (!counter) return null;

  const { name, colorHex, emoji } = counter;
  const detail = formatChangeDetail(change, tracksRounds);
  const total = formatNumber(change.scoreAfter);
  return (
    <View
      accessible
      role="group"
      aria-label={`${name} ${formatDelta(change.delta)}, total ${total}, ${detail}`}
      style={[
        styles.card,
        isFirst && styles.firstCard,
        isLast && styles.lastCard,
      ]}
    >
      <View
        style={[
          styles.row,
          isNarrowForText && styles.stackedRow,
          !isFirst && styles.dividedRow,
        ]}
      >
        {!isNarrowForText && (
          <CounterAvatar name={name} colorHex={colorHex} emoji={emoji} />
        )}
        <View style={!isNarrowForText && styles.description}>
          <Typography variant="button" numberOfLines={1}>
            {name}
          </Typography>
          <Typography variant="caption" tone="muted">
            {detail}
          </Typography>
        </View>
        <View style={isNarrowForText ? styles.stackedScores : styles.scores}>
          <ScoreText
            value={change.delta}
            isDelta
            tone={change.delta < 0 ? 'danger' : 'default'}
            maxFontSizeMultiplier={1.4}
          />
          <Typography
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={1.4}
          >
            Total {isolateLeftToRight(total)}
          </Typography>
        </View>
      </View>
    </View>
  );
});
