import { View } from 'react-native';
import { useThemedStyles } from '@fivebar/shared-theme';
import { LabelCell, NameCell, ScoreCell, TotalCell } from './RoundsCells';
import { createStyles } from './RoundsTable.styles';
import type { RoundsColumn } from './roundsTableModel';
import { useRoundsLayout } from './useRoundsLayout';

/** Renders every cell and does not scroll, so that it can be captured as an image. */
export function StaticRoundsTable({
  columns,
}: {
  columns: readonly RoundsColumn[];
}) {
  const styles = useThemedStyles(createStyles);
  const { rows, rowHeight, columnWidth, labelWidth } = useRoundsLayout(columns);
  const rowSize = { height: rowHeight };

  return (
    <View>
      <View style={[styles.row, { paddingStart: labelWidth }]}>
        {columns.map((column) => (
          <NameCell key={column.id} column={column} width={columnWidth} />
        ))}
      </View>
      {rows.map((row) => (
        <View key={row} style={[styles.row, rowSize]}>
          <LabelCell row={row} width={labelWidth} />
          {columns.map((column) => (
            <ScoreCell
              key={column.id}
              column={column}
              row={row}
              width={columnWidth}
            />
          ))}
        </View>
      ))}
      <View style={[styles.totalRow, rowSize]}>
        <LabelCell row="total" width={labelWidth} />
        {columns.map((column) => (
          <TotalCell key={column.id} column={column} width={columnWidth} />
        ))}
      </View>
    </View>
  );
}
