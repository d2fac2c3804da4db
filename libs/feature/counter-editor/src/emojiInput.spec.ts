import { validateEmojiInput } from './emojiInput';

test.each(['👨‍👩‍👧‍👦', '🇧🇷', '👍🏽'])(
  'validateEmojiInput accepts %s whole',
  (emoji) => {
    expect(validateEmojiInput(emoji, null)).toEqual({
      isValid: true,
      value: emoji,
    });
  },
);

test.each([
  ['🦊🐝', '🦊', '🐝'],
  ['🐝🦊', '🦊', '🐝'],
  ['🦊🦊', '🦊', '🦊'],
  ['🇧🇷🇯🇵', '🇧🇷', '🇯🇵'],
  ['🦊🐝 ', '🦊', '🐝'],
  ['', '🦊', null],
])(
  'validateEmojiInput reads "%s" after %s as %s',
  (text, currentEmoji, value) => {
    expect(validateEmojiInput(text, currentEmoji)).toEqual({
      isValid: true,
      value,
    });
  },
);

test.each(['a', '7', '🦊a', 'a🐝'])(
  'validateEmojiInput refuses "%s"',
  (text) => {
    expect(validateEmojiInput(text, '🦊').isValid).toBe(false);
  },
);
