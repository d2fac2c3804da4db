import { formatEntry, getPreview } from './keypadText';

function createInput(mode, digits, isNegative = false) {
  return { mode, digits, isNegative };
}

test.each([
  [createInput('add', '1250'), '+1,250'],
  [createInput('subtract', '35'), '−35'],
  [createInput('set', '35'), '35'],
  [createInput('set', '', true), '−0'],
])('formatEntry formats %j as %s', (input, expectedText) => {
  expect(formatEntry(input)).toBe(expectedText);
});

test.each([
  [createInput('add', ''), 'Score: 17'],
  [createInput('add', '22'), '17 + 22 = 39'],
  [createInput('subtract', '22'), '17 − 22 = −5'],
  [createInput('set', '15', true), '17 → −15'],
  [createInput('subtract', '1000000'), '17 → −999,983'],
])('getPreview describes %j at 17 as "%s"', (input, expectedText) => {
  expect(getPreview(input, 17, 17).text).toBe(expectedText);
});

test('getPreview clamps a round score by the limit of totalScore', () => {
  expect(getPreview(createInput('add', '50'), 10, 999_990)).toEqual({
    text: '10 + 50 = 19',
    isClamped: true,
  });
});
