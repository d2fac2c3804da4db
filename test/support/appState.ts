import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Returns a function that reports a return from the background. Call it before rendering. */
export function simulateAppState() {
  const listeners = new Set();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return () => act(() => listeners.forEach((listener) => listener('active')));
}
