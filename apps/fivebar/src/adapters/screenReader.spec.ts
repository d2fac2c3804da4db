import { AccessibilityInfo } from 'react-native';
import { screenReader } from './screenReader';

test('announceText passes the text to the screen reader', () => {
  screenReader.announceText('Ana, 3');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Ana, 3',
  );
});
