import {
  validateCounterCount,
  validateName,
  validateQuickValue,
  validateScore,
} from './validation';

describe('validateName', () => {
  test.each([
    ['  Ana  ', 'Ana'],
    ['Ana\r\nBen', 'Ana Ben'],
    ['Ana\tB\0en\n', 'Ana B en'],
    ['Ana\uD83D', 'Ana'],
  ])('normalizes %j to %j', (text, expectedName) => {
    expect(validateName(text, 30).value).toBe(expectedName);
  });

  test.each(['', '   ', '\n', '\u200B \u200B'])(
    'refuses %j as blank',
    (text) => {
      expect(validateName(text, 30).error).toBe('Enter a name.');
    },
  );

  test('counts graphemes after trimming', () => {
    expect(validateName(` ${'👨‍👩‍👧‍👦'.repeat(30)} `, 30).isValid).toBe(true);
  });

  test('refuses a name one grapheme over maxLength', () => {
    expect(validateName('a'.repeat(31), 30).error).toBe(
      'Use 30 characters or fewer.',
    );
  });
});

describe('validateScore', () => {
  test.each([
    ['007', 7],
    ['-0', 0],
    ['−15', -15],
    [' 999999 ', 999_999],
  ])('parses %j as %i', (text, expectedScore) => {
    expect(validateScore(text).value).toBe(expectedScore);
  });

  test.each(['', '-', '1.5', '1e3', '0x10', '1000000'])(
    'refuses %j',
    (text) => {
      expect(validateScore(text).error).toBe(
        'Enter a whole number from −999,999 to 999,999.',
      );
    },
  );
});

describe('validateQuickValue', () => {
  test.each(['1', '9999'])('accepts %s', (text) => {
    expect(validateQuickValue(text, [5]).value).toBe(Number(text));
  });

  test.each(['0', '10000', '-5'])('refuses %s as out of range', (text) => {
    expect(validateQuickValue(text, [5]).error).toBe(
      'Enter a whole number from 1 to 9,999.',
    );
  });

  test('refuses a duplicate', () => {
    expect(validateQuickValue('05', [5]).error).toBe(
      '5 is already a quick value.',
    );
  });

  test('refuses a thirteenth value', () => {
    const quickValues = Array.from({ length: 12 }, (_, index) => index + 1);
    expect(validateQuickValue('99', quickValues).error).toMatch(/up to 12/);
  });
});

test.each([
  [500, undefined],
  [501, 'A group can have up to 500 counters.'],
])('validateCounterCount(%i) has the error %j', (count, expectedError) => {
  expect(validateCounterCount(count).error).toBe(expectedError);
});
