import { render, screen } from '@testing-library/react-native';
import { EmojiVisibilityProvider } from '../EmojiVisibilityProvider/EmojiVisibilityProvider';
import { CounterAvatar } from './CounterAvatar';

test.each([
  ['the emoji', '🦊', true, '🦊'],
  ['the initial when the counter has no emoji', null, true, 'A'],
  ['the initial while emoji are hidden', '🦊', false, 'A'],
])(
  'CounterAvatar shows %s',
  (_description, emoji, isEmojiVisible, expectedText) => {
    render(
      <EmojiVisibilityProvider isEmojiVisible={isEmojiVisible}>
        <CounterAvatar name="ana" colorHex="#FF6B5E" emoji={emoji} />
      </EmojiVisibilityProvider>,
    );

    expect(screen.root).toHaveTextContent(expectedText);
  },
);
