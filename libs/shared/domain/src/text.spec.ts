import { getCopyName, getInitial, isSingleEmoji } from './text';

test.each(['🔥', '👨‍👩‍👧‍👦', '🇧🇷', '👍🏽', '❤️', '1️⃣', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'])(
  'isSingleEmoji accepts %s',
  (text) => {
    expect(isSingleEmoji(text)).toBe(true);
  },
);

test.each(['', 'a', '1', '#', 'é', '🔥🔥'])(
  'isSingleEmoji refuses %j',
  (text) => {
    expect(isSingleEmoji(text)).toBe(false);
  },
);

test.each([
  ['ana', 'A'],
  ['e\u0301lodie', 'E\u0301'],
  ['🇧🇷 Team', '🇧🇷'],
])('getInitial of %s is %s', (name, expectedInitial) => {
  expect(getInitial(name)).toBe(expectedInitial);
});

test.each([
  ['Rummy', 'Rummy copy'],
  ['👍🏽'.repeat(10), `${'👍🏽'.repeat(5)} copy`],
])('getCopyName of %s within 10 graphemes is %s', (name, expectedName) => {
  expect(getCopyName(name, 10)).toBe(expectedName);
});
