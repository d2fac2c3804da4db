import { clamp } from 'react-native-reanimated';
import type { GridLayout } from './gridLayout';

/** A card's distance from the start edge and from the top of the grid's content. */
export interface Offset {
  x: number;
  y: number;
}

export interface DragMotion {
  /** The card's offset from the viewport when the drag started. */
  origin: Offset;
  translation: Offset;
}

const AUTO_SCROLL_EDGE_HEIGHT = 96;
const MAX_AUTO_SCROLL_POINTS_PER_MS = 1;

export function getSlotOffset(grid: GridLayout, index: number): Offset {
  'worklet';
  return {
    x: (index % grid.columnCount) * grid.columnStride,
    y: Math.floor(index / grid.columnCount) * grid.rowStride,
  };
}

/** Returns the offset of the dragged card, kept inside the grid's content. */
export function getDraggedOffset(
  grid: GridLayout,
  { origin, translation }: DragMotion,
  scrollOffset: number,
): Offset {
  'worklet';
  const x = origin.x + translation.x;
  const y = origin.y + translation.y + scrollOffset;
  return {
    x: clamp(x, 0, (grid.columnCount - 1) * grid.columnStride),
    y: clamp(y, 0, grid.contentHeight - grid.card.height),
  };
}

/** Requires an offset inside the grid's content. */
export function getNearestIndex(grid: GridLayout, { x, y }: Offset): number {
  'worklet';
  const column = Math.round(x / grid.columnStride);
  const row = Math.round(y / grid.rowStride);
  return Math.min(row * grid.columnCount + column, grid.counterCount - 1);
}

/**
 * Returns points per millisecond, negative upward, for a finger at fingerY in the viewport.
 * An edge scrolls only when the finger has moved toward it, by translationY.
 */
export function getAutoScrollSpeed(
  grid: GridLayout,
  fingerY: number,
  translationY: number,
): number {
  'worklet';
  const edgeDistance =
    translationY < 0 ? fingerY : grid.viewportHeight - fingerY;
  const depth = Math.min(
    AUTO_SCROLL_EDGE_HEIGHT - edgeDistance,
    Math.abs(translationY),
  );
  const speedRatio = clamp(depth / AUTO_SCROLL_EDGE_HEIGHT, 0, 1);
  return Math.sign(translationY) * speedRatio * MAX_AUTO_SCROLL_POINTS_PER_MS;
}
