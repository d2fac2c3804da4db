import { getAmount, INITIAL_INPUT, reduceInput } from './keypadInput';

function enterText(mode, text) {
  return [...text].reduce(
    (input, character) =>
      reduceInput(
        input,
        character === '-'
          ? { type: 'toggleSign' }
          : { type: 'appendDigit', digit: character },
      ),
    { ...INITIAL_INPUT, mode },
  );
}

test.each([
  ['add', '', null],
  ['add', '0', null],
  ['subtract', '00', null],
  ['subtract', '15', 15],
  ['set', '-', null],
  ['set', '-0', 0],
  ['set', '007', 7],
  ['set', '-15', -15],
  ['set', '15-', -15],
  ['set', '--15', 15],
])('getAmount in %s mode reads "%s" as %s', (mode, text, expectedAmount) => {
  expect(getAmount(enterText(mode, text))).toBe(expectedAmount);
});

test('reduceInput ignores an eighth digit', () => {
  expect(enterText('add', '12345678').digits).toBe('1234567');
});

test('reduceInput does not count leading zeros toward the digit limit', () => {
  expect(enterText('add', '001234567').digits).toBe('1234567');
});

test('deleteLastCharacter removes the minus sign when no digit remains', () => {
  const input = reduceInput(enterText('set', '-'), {
    type: 'deleteLastCharacter',
  });
  expect(input.isNegative).toBe(false);
});

test('selectMode keeps the digits and drops the minus sign when leaving set mode', () => {
  const input = reduceInput(enterText('set', '-15'), {
    type: 'selectMode',
    mode: 'add',
  });
  expect(getAmount(input)).toBe(15);
});
