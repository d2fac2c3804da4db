import { createDrafts, parseNameLines, validateNameLines } from './nameList';

test('parseNameLines ignores blank lines, CRLF and surrounding spaces', () => {
  expect(parseNameLines('  Ana \r\n\r\n \t\nBen\rCy\n')).toEqual([
    { name: 'Ana', lineNumber: 1 },
    { name: 'Ben', lineNumber: 4 },
    { name: 'Cy', lineNumber: 5 },
  ]);
});

test('validateNameLines names the first overlong line', () => {
  const lines = parseNameLines(
    'Ana\n\nThe Quizzard of Oz and His Many Friends',
  );
  expect(validateNameLines(lines, 0).error).toBe(
    'Line 3, “The Quizzard of …”, is too long. Use 30 characters or fewer.',
  );
});

test('validateNameLines counts length in graphemes', () => {
  expect(validateNameLines(parseNameLines('👍🏽'.repeat(30)), 0).isValid).toBe(
    true,
  );
});

test.each([
  [498, true],
  [499, false],
])(
  'validateNameLines with 2 names after %d counters has isValid=%s',
  (counterCount, isValid) => {
    expect(
      validateNameLines(parseNameLines('Ana\nBen'), counterCount).isValid,
    ).toBe(isValid);
  },
);

test('createDrafts assigns unused colors in order, then cycles', () => {
  const drafts = createDrafts(
    ['Ana', 'Ben', 'Cy'],
    ['#AA0000', '#00AA00', '#0000AA'],
    ['#00AA00'],
  );
  expect(drafts.map(({ colorHex }) => colorHex)).toEqual([
    '#AA0000',
    '#0000AA',
    '#AA0000',
  ]);
});
