import { getColumnWidth, getRows } from './roundsTableModel';

function createColumn(fields = {}) {
  return {
    id: 'ana',
    name: 'Ana',
    colorHex: '#FF6B5E',
    emoji: null,
    initialScore: 0,
    roundScores: [0, 0],
    score: 0,
    ...fields,
  };
}

test('getRows returns one row per round', () => {
  expect(getRows([createColumn()])).toEqual([1, 2]);
});

test('getRows adds the start row when any initialScore is not 0', () => {
  expect(getRows([createColumn(), createColumn({ initialScore: 20 })])).toEqual(
    ['start', 1, 2],
  );
});

test('getColumnWidth is at least the 44-point touch target', () => {
  expect(getColumnWidth([createColumn({ name: 'A' })])).toBeGreaterThanOrEqual(
    44,
  );
});

test('getColumnWidth grows for a long round score when the total is short', () => {
  const column = createColumn({ roundScores: [999_999, -999_999] });
  expect(getColumnWidth([column])).toBeGreaterThan(
    getColumnWidth([createColumn()]),
  );
});

test('getColumnWidth limits the width that a name can take', () => {
  expect(getColumnWidth([createColumn({ name: 'W'.repeat(30) })])).toBe(96);
});
