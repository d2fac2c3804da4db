import {
  getAutoScrollSpeed,
  getDraggedOffset,
  getNearestIndex,
} from './dragGeometry';
import { getGridLayout } from './gridLayout';

// Two columns 187 pt apart, and eight rows 104 pt apart, of which the last has one card.
const grid = getGridLayout({
  viewport: { width: 366, height: 590 },
  counterCount: 15,
  isCompact: true,
  scoreWidthEm: 1,
});

describe('getDraggedOffset', () => {
  const origin = { x: 0, y: 100 };

  test('adds the translation and the scroll offset to the origin', () => {
    const motion = { origin, translation: { x: 30, y: 20 } };
    expect(getDraggedOffset(grid, motion, 200)).toEqual({ x: 30, y: 320 });
  });

  test('keeps the card inside the content', () => {
    const motion = { origin, translation: { x: -50, y: 5000 } };
    expect(getDraggedOffset(grid, motion, 0)).toEqual({ x: 0, y: 728 });
  });
});

describe('getNearestIndex', () => {
  test('picks the slot that the card covers most', () => {
    expect(getNearestIndex(grid, { x: 100, y: 150 })).toBe(3);
  });

  test('picks the last card for the empty slot beside it', () => {
    expect(getNearestIndex(grid, { x: 187, y: 728 })).toBe(14);
  });
});

describe('getAutoScrollSpeed', () => {
  test('is 0 in the middle of the viewport', () => {
    expect(getAutoScrollSpeed(grid, 300, 200)).toBe(0);
  });

  test('is positive at the bottom edge', () => {
    expect(getAutoScrollSpeed(grid, 580, 200)).toBeGreaterThan(0);
  });

  test('is negative at the top edge', () => {
    expect(getAutoScrollSpeed(grid, 10, -200)).toBeLessThan(0);
  });

  test('is 0 for a card picked up at an edge', () => {
    expect(getAutoScrollSpeed(grid, 580, 0)).toBe(0);
  });
});
