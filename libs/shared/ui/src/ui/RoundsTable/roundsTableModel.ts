import { formatNumber } from '@fivebar/shared-domain';
import type { CounterIdentity } from '../CounterAvatar/CounterAvatar';

export interface RoundsColumn extends CounterIdentity {
  id: string;
  initialScore: number;
  /** One score per round. All columns have the same number of rounds. */
  roundScores: readonly number[];
  score: number;
}

/** A 1-based round, or the row of initial scores. */
export type RoundsRow = number | 'start';

const MIN_COLUMN_WIDTH = 52;
const MAX_NAME_WIDTH = 96;
const NAME_CHARACTER_WIDTH = 9;
const SCORE_CHARACTER_WIDTH = 13;
const CELL_PADDING = 8;

export function getRows(columns: readonly RoundsColumn[]): RoundsRow[] {
  const rounds = columns[0]?.roundScores.map((_, index) => index + 1) ?? [];
  const hasStartRow = columns.some(({ initialScore }) => initialScore !== 0);
  return hasStartRow ? ['start', ...rounds] : rounds;
}

export function getCellScore(column: RoundsColumn, row: RoundsRow): number {
  return row === 'start'
    ? column.initialScore
    : (column.roundScores[row - 1] ?? 0);
}

/** Returns a width that fits every score whole, and every name up to MAX_NAME_WIDTH. */
export function getColumnWidth(columns: readonly RoundsColumn[]): number {
  const widths = columns.flatMap(
    ({ name, initialScore, roundScores, score }) => {
      const scores = [initialScore, ...roundScores, score];
      return [
        Math.min(
          name.length * NAME_CHARACTER_WIDTH + CELL_PADDING,
          MAX_NAME_WIDTH,
        ),
        getScoreWidth(Math.min(...scores)),
        getScoreWidth(Math.max(...scores)),
      ];
    },
  );
  return Math.max(MIN_COLUMN_WIDTH, ...widths);
}

function getScoreWidth(score: number): number {
  return formatNumber(score).length * SCORE_CHARACTER_WIDTH + CELL_PADDING;
}
