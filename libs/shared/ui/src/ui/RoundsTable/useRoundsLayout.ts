import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { getColumnWidth, getRows, type RoundsColumn } from './roundsTableModel';

const MAX_FONT_SCALE = 2;
const ROW_TEXT_HEIGHT = 26;
const ROW_PADDING = 22;
const LABEL_WIDTH = 46;

/** Returns the table's rows and its cell sizes, which grow with the system font scale. */
export function useRoundsLayout(columns: readonly RoundsColumn[]) {
  const { fontScale } = useWindowDimensions();
  return useMemo(() => {
    const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
    const columnWidth = Math.ceil(getColumnWidth(columns) * scale);
    const labelWidth = Math.ceil(LABEL_WIDTH * scale);
    return {
      rows: getRows(columns),
      rowHeight: Math.ceil(ROW_TEXT_HEIGHT * scale) + ROW_PADDING,
      columnWidth,
      labelWidth,
      minTableWidth: labelWidth + columns.length * columnWidth,
    };
  }, [columns, fontScale]);
}
