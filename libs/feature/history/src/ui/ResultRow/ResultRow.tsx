import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatDayAndTime } from '@fivebar/shared-domain';
import { useAppNavigation } from '@fivebar/shared-navigation';
import { useActions, type ResultSummary } from '@fivebar/shared-store';
import {
  AvatarStack,
  Icon,
  ScoreText,
  SwipeableRow,
  Typography,
  useIsNarrowForText,
  useSubmitHandler,
} from '@fivebar/shared-ui';
import { getCounterIdentity } from '../../resultEntries';
import { styles } from './ResultRow.styles';

const MAX_HEADLINE_LENGTHS = { wide: 24, narrow: 12 };
const MAX_LARGE_SCORE = 9999;
/** The window width, at font scale 1, that fits the chevron and a wide headline. */
const MIN_WIDE_LAYOUT_WIDTH = 360;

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
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= MIN_WIDE_LAYOUT_WIDTH;
  const isNarrowForText = useIsNarrowForText();
  const openResult = useSubmitHandler(() =>
    navigation.navigate('ResultDetail', { resultId: id }),
  );

  const winnerNames = winners.map(({ counterName }) => counterName).join(', ');
  const score = winners[0]?.score ?? 0;
  // A long list of names moves below the headline, where it has the card's full width.
  const hasNameList =
    winners.length > 1 &&
    winnerNames.length > MAX_HEADLINE_LENGTHS[isWide ? 'wide' : 'narrow'];

  return (
    <SwipeableRow
      actions={[
        {
          label: 'Delete',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => deleteResult(id),
        },
      ]}
      onPress={openResult}
      hasSwipeHint={hasSwipeHint}
      style={styles.card}
    >
      <View style={styles.summary}>
        {!isNarrowForText && (
          <AvatarStack
            counters={winners.map(getCounterIdentity)}
            maxVisibleCount={winners.length > 2 ? 1 : 2}
            size={winners.length > 1 ? 32 : 44}
          />
        )}
        <View style={styles.description}>
          <View style={styles.headline}>
            <Typography
              variant="heading"
              fontSize={18}
              maxFontSizeMultiplier={1.6}
              style={styles.names}
            >
              {hasNameList ? `${winners.length} winners` : winnerNames}
            </Typography>
            <View role="img" aria-label={winners.length > 1 ? 'tied' : 'won'}>
              <Icon name="crown" size={18} tone="muted" />
            </View>
          </View>
          <Typography fontSize={14} maxFontSizeMultiplier={1.6} tone="muted">
            {formatDayAndTime(savedAt)}
          </Typography>
        </View>
        <View style={styles.trailing}>
          <ScoreText
            value={score}
            fontSize={Math.abs(score) > MAX_LARGE_SCORE ? 18 : 26}
            maxFontSizeMultiplier={1.3}
          />
          {isWide && <Icon name="chevron-right" tone="muted" />}
        </View>
      </View>
      {hasNameList && (
        <Typography variant="caption" weight="medium" style={styles.nameList}>
          {winnerNames}
        </Typography>
      )}
    </SwipeableRow>
  );
});
