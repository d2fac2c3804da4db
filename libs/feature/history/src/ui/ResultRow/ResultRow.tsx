import { memo } from 'react';
import { View } from 'react-native';
import { formatDayAndTime, formatScore } from '@fivebar/shared-domain';
import { useAppNavigation } from '@fivebar/shared-navigation';
import { useActions, type ResultSummary } from '@fivebar/shared-store';
import {
  AvatarStack,
  Icon,
  ScoreText,
  SwipeableRow,
  Typography,
} from '@fivebar/shared-ui';
import { getCounterIdentity, getScoreFontSize } from '../../resultEntries';
import { styles } from './ResultRow.styles';

const MAX_HEADLINE_LENGTH = 32;

interface ResultRowProps {
  result: ResultSummary;
  hasSwipeHint: boolean;
}

export const ResultRow = memo(function ResultRow({
  result: { id, savedAt, winners },
  hasSwipeHint,
}: ResultRowProps) {
  const navigation = useAppNavigation();
  const { deleteResult } = useActions();
  const winnerNames = winners.map(({ counterName }) => counterName).join(', ');
  const score = winners[0]?.score ?? 0;
  const date = formatDayAndTime(savedAt);
  const outcome = winners.length > 1 ? 'tied' : 'won';
  // A long list of names moves below the headline, where it has the card's full width.
  const hasNameList =
    winners.length > 1 && winnerNames.length > MAX_HEADLINE_LENGTH;

  return (
    <SwipeableRow
      label={`${winnerNames} ${outcome} with ${formatScore(score)}, ${date}`}
      actions={[
        {
          label: 'Delete',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => deleteResult(id),
        },
      ]}
      onPress={() => navigation.navigate('ResultDetail', { resultId: id })}
      hasSwipeHint={hasSwipeHint}
      style={styles.card}
    >
      <View style={styles.summary}>
        <AvatarStack
          counters={winners.map(getCounterIdentity)}
          maxVisibleCount={winners.length > 2 ? 1 : 2}
          size={winners.length > 1 ? 32 : 44}
        />
        <View style={styles.description}>
          <View style={styles.headline}>
            <Typography variant="heading" fontSize={18} style={styles.names}>
              {hasNameList ? `${winners.length} winners` : winnerNames}
            </Typography>
            <Icon name="crown" size={18} tone="muted" />
          </View>
          <Typography variant="caption" tone="muted">
            {date}
          </Typography>
        </View>
        <View style={styles.trailing}>
          <ScoreText
            value={score}
            fontSize={getScoreFontSize(score, 26)}
            maxFontSizeMultiplier={1.3}
          />
          <Icon name="chevron-right" tone="muted" />
        </View>
      </View>
      {hasNameList && (
        <Typography variant="caption" weight="medium">
          {winnerNames}
        </Typography>
      )}
    </SwipeableRow>
  );
});
