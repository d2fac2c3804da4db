import { spacing } from '@fivebar/shared-theme';
import {
  getCardLayout,
  MIN_STACKED_CARD_HEIGHT,
  needsStackedLayout,
  type CardLayout,
  type Size,
} from './cardLayout';

export interface GridOptions {
  viewport: Size;
  counterCount: number;
  isCompact: boolean;
  /** The width in em of the board's widest score. */
  scoreWidthEm: number;
}

export interface GridLayout {
  card: CardLayout;
  counterCount: number;
  columnCount: number;
  /** A card's width plus the gap. */
  columnStride: number;
  /** A card's height plus the gap. */
  rowStride: number;
  viewportHeight: number;
  contentHeight: number;
}

const CARD_GAP = spacing.sm;
const MIN_CARD_SIZE: Size = { width: 232, height: 120 };
const MIN_COMPACT_CARD_SIZE: Size = { width: 140, height: 96 };
const IDEAL_ASPECT_RATIO = 1.6;
const MAX_FULLY_MOUNTED_COUNT = 32;

function divideLength(length: number, partCount: number): number {
  return Math.floor((length + CARD_GAP) / partCount - CARD_GAP);
}

function getCardSize(options: GridOptions, columnCount: number): Size {
  const rowCount = Math.ceil(options.counterCount / columnCount);
  return {
    width: divideLength(options.viewport.width, columnCount),
    height: divideLength(options.viewport.height, rowCount),
  };
}

function countFittingColumns(options: GridOptions, cardWidth: number): number {
  const { viewport, counterCount, isCompact } = options;
  const fittingCount = Math.floor(
    (viewport.width + CARD_GAP) / (cardWidth + CARD_GAP),
  );
  return Math.min(Math.max(fittingCount, isCompact ? 2 : 1), counterCount);
}

/** Picks the column count with the largest cards among those that need no scrolling, if any. */
function getColumnCount(options: GridOptions, minCard: Size): number {
  const minCount = Math.min(options.isCompact ? 2 : 1, options.counterCount);
  const scrollingCount = countFittingColumns(options, minCard.width);
  // A board that has columns anyway may narrow them to show every card, as in phone landscape.
  const maxCount =
    scrollingCount === 1
      ? 1
      : countFittingColumns(options, MIN_COMPACT_CARD_SIZE.width);

  let best = { columnCount: scrollingCount, usableHeight: 0 };
  for (let columnCount = minCount; columnCount <= maxCount; columnCount++) {
    const { width, height } = getCardSize(options, columnCount);
    const usableHeight = Math.min(width / IDEAL_ASPECT_RATIO, height);
    if (height >= minCard.height && usableHeight > best.usableHeight) {
      best = { columnCount, usableHeight };
    }
  }
  return best.columnCount;
}

/** Requires a counterCount of at least 1. */
export function getGridLayout(options: GridOptions): GridLayout {
  const { viewport, counterCount, isCompact, scoreWidthEm } = options;
  const minCard = isCompact ? MIN_COMPACT_CARD_SIZE : MIN_CARD_SIZE;
  const columnCount = getColumnCount(options, minCard);
  const size = getCardSize(options, columnCount);
  const isStacked =
    size.height > size.width || needsStackedLayout(size, scoreWidthEm);
  const minHeight = isStacked ? MIN_STACKED_CARD_HEIGHT : minCard.height;
  const height = Math.max(size.height, minHeight);
  const rowStride = height + CARD_GAP;
  return {
    card: getCardLayout({ width: size.width, height }, isStacked),
    counterCount,
    columnCount,
    columnStride: size.width + CARD_GAP,
    rowStride,
    viewportHeight: viewport.height,
    contentHeight: Math.ceil(counterCount / columnCount) * rowStride - CARD_GAP,
  };
}

/** Returns the indexes to mount, endIndex excluded: on a large board, those near the viewport. */
export function getMountedRange(grid: GridLayout, scrollOffset: number) {
  const { counterCount, columnCount, rowStride, viewportHeight } = grid;
  if (counterCount <= MAX_FULLY_MOUNTED_COUNT) {
    return { startIndex: 0, endIndex: counterCount };
  }
  // scrollOffset can be past the end after the content shrinks, until the next scroll event.
  const maxOffset = Math.max(0, grid.contentHeight - viewportHeight);
  const firstVisibleRow = Math.floor(
    Math.min(scrollOffset, maxOffset) / rowStride,
  );
  const pageRowCount = Math.ceil(viewportHeight / rowStride);
  return {
    startIndex: Math.max(0, firstVisibleRow - pageRowCount) * columnCount,
    endIndex: (firstVisibleRow + 2 * pageRowCount) * columnCount,
  };
}
