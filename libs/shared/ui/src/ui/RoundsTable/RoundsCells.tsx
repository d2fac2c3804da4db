import { memo } from 'react';
import { View } from 'react-native';
import { formatNumber } from '@fivebar/shared-domain';
import { useIsNarrowForText } from '../../hooks/useIsNarrowForText';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { CounterAvatar } from '../CounterAvatar/CounterAvatar';
import { FeedbackPressable } from '../FeedbackPressable/FeedbackPressable';
import { ScoreText } from '../ScoreText/ScoreText';
import { Typography } from '../Typography/Typography';
import { styles } from './RoundsCells.styles';
import {
  getCellScore,
  type RoundsColumn,
  type RoundsRow,
} from './roundsTableModel';

export type CellPressHandler = (columnId: string, round: number) => void;

interface CellProps {
  column: RoundsColumn;
  /** The minimum width. Cells share any remaining width of their row. */
  width: number;
}

export function NameCell({ column, width }: CellProps) {
  const { name, colorHex, emoji } = column;
  const isNarrowForText = useIsNarrowForText();
  const avatarSize = useIsShortWindow() || isNarrowForText ? 22 : 36;
  return (
    <View style={[styles.cell, styles.nameCell, { width }]}>
      <CounterAvatar
        name={name}
        colorHex={colorHex}
        emoji={emoji}
        size={avatarSize}
      />
      <Typography
        variant="caption"
        weight="medium"
        numberOfLines={1}
        isCentered
        style={styles.name}
      >
        {name}
      </Typography>
    </View>
  );
}

interface ScoreCellProps extends CellProps {
  row: RoundsRow;
  onPress?: CellPressHandler;
}

export const ScoreCell = memo(function ScoreCell({
  column,
  row,
  width,
  onPress,
}: ScoreCellProps) {
  const score = getCellScore(column, row);
  const rowName = row === 'start' ? 'start' : `round ${row}`;
  const label = `${column.name}, ${rowName}: ${formatNumber(score)}`;
  const style = [styles.cell, { width }];
  const scoreText = (
    <ScoreText
      value={score}
      fontSize={19}
      weight="medium"
      tone={score === 0 || row === 'start' ? 'muted' : 'default'}
    />
  );

  if (onPress && row !== 'start') {
    return (
      <FeedbackPressable
        aria-label={label}
        onPress={() => onPress(column.id, row)}
        style={style}
      >
        {scoreText}
      </FeedbackPressable>
    );
  }
  return (
    <View accessible role="group" aria-label={label} style={style}>
      {scoreText}
    </View>
  );
});

export function TotalCell({ column, width }: CellProps) {
  const label = `${column.name}, total: ${formatNumber(column.score)}`;
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      style={[styles.cell, { width }]}
    >
      <ScoreText value={column.score} fontSize={19} weight="bold" />
    </View>
  );
}

const ROW_LABELS = { start: 'Start', total: 'Total' };

/** Hidden from accessibility, because each cell's name includes its row. */
export function LabelCell({
  row,
  width,
}: {
  row: RoundsRow | 'total';
  width: number;
}) {
  return (
    <View aria-hidden style={[styles.labelCell, { width }]}>
      <Typography
        variant="caption"
        fontSize={14}
        weight="semibold"
        tone="muted"
        numberOfLines={1}
      >
        {typeof row === 'number' ? formatNumber(row) : ROW_LABELS[row]}
      </Typography>
    </View>
  );
}
