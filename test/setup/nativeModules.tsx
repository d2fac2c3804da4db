import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The native provider never reports metrics under Jest, and renders no children without them.
jest.mock('react-native-safe-area-context', () => {
  const safeArea = jest.requireActual('react-native-safe-area-context');
  const metrics = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  };
  return {
    ...safeArea,
    initialWindowMetrics: metrics,
    SafeAreaProvider: (props) => (
      <safeArea.SafeAreaProvider
        {...props}
        initialMetrics={props.initialMetrics ?? metrics}
      />
    ),
  };
});

// react-native-screens mounts LogBox in each iOS modal, and it sets state from a timer outside act.
jest.mock('react-native/Libraries/LogBox/LogBoxNotificationContainer', () => ({
  __esModule: true,
  default: () => null,
}));
