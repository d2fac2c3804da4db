import { render, screen } from '@testing-library/react-native';
import { I18nManager } from 'react-native';
import { ScoreText } from './ScoreText';

afterEach(() => jest.restoreAllMocks());

test('ScoreText groups thousands after a true minus sign', () => {
  render(<ScoreText value={-1250} />);

  expect(screen.root).toHaveTextContent('−1,250');
});

test('ScoreText isolates the number in a right-to-left layout', () => {
  jest.replaceProperty(I18nManager.getConstants(), 'isRTL', true);

  render(<ScoreText value={-15} />);

  expect(screen.root).toHaveTextContent('\u2066−15\u2069');
});
