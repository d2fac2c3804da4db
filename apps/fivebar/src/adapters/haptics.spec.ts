import { trigger } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['scoreChanged', 'impactLight'],
  ['scoreClamped', 'notificationWarning'],
  ['wheelStopped', 'notificationSuccess'],
])('playHaptic maps %s to %s with default options', (event, expectedType) => {
  haptics.playHaptic(event);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
