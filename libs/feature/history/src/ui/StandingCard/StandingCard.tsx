import { memo } from 'react';
import { View } from 'react-native';
import {
  formatCount,
  formatNumber,
  type Standing,
} from '@fivebar/shared-domain';
import { useThemedStyles } from '@fivebar/shared-theme';
import {
  CounterAvatar,
  Icon,
  ScoreText,
  Typography,
  useCounterColors,
  useIsNarrowForText,
} from '@fivebar/shared-ui';
import { createStyles } from './StandingCard.styles';

interface StandingCardProps {
  standing: Standing;
  hasMostWins: boolean;
}

export const StandingCard = memo(function StandingCard({
  standing,
  hasMostWins,
}: StandingCardProps) {
  const {
    name,
    colorHex,
    emoji,
    winCount,
    gameCount,
    averageScore,
    bestScore,
  } = standing;
  const styles = useThemedStyles(createStyles);
  const { fillStyle } = useCounterColors(colorHex);
  const isNarrowForText = useIsNarrowForText();
  const wins = formatCount(winCount, 'win');
  const winRateWidth = { width: `${(100 * winCount) / gameCount}%` } as const;
  const statistics = [
    { label: 'Played', value: gameCount },
    { label: 'Average', value: averageScore },
    { label: 'Best', value: bestScore },
  ];

  return (
    <View
      accessible
      role="group"
      aria-label={`${name}, ${wins} in ${formatCount(gameCount, 'game')}, average ${formatNumber(averageScore)}, best ${formatNumber(bestScore)}`}
      style={styles.card}
    >
      <View style={styles.header}>
        {!isNarrowForText && (
          <CounterAvatar
            name={name}
            colorHex={colorHex}
            emoji={emoji}
            size={44}
          />
        )}
        <View style={styles.record}>
          <View style={styles.headline}>
            <Typography
              variant="heading"
              fontSize={18}
              numberOfLines={2}
              maxFontSizeMultiplier={1.6}
              style={styles.name}
            >
              {name}
            </Typography>
            {hasMostWins && <Icon name="crown" size={18} tone="muted" />}
            <Typography
              variant="heading"
              tone={winCount > 0 ? 'default' : 'muted'}
              maxFontSizeMultiplier={1.4}
              style={styles.wins}
            >
              {wins}
            </Typography>
          </View>
          <View style={styles.track}>
            {winCount > 0 && (
              <View style={[styles.bar, fillStyle, winRateWidth]} />
            )}
          </View>
        </View>
      </View>
      <View style={styles.statistics}>
        {statistics.map(({ label, value }) => (
          <View key={label} style={styles.statistic}>
            <ScoreText
              value={value}
              fontSize={18}
              maxFontSizeMultiplier={1.5}
            />
            <Typography fontSize={14} maxFontSizeMultiplier={1.5} tone="muted">
              {label}
            </Typography>
          </View>
        ))}
      </View>
    </View>
  );
});
