import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from '@fivebar/shared-theme';

const Stack = createNativeStackNavigator();

/** Pushes element as the route "Top" onto an empty route "Bottom". */
export function renderRoute(element) {
  const navigation = createNavigationContainerRef();
  render(
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider themeSetting="light">
          <NavigationContainer ref={navigation}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Bottom">{() => null}</Stack.Screen>
              <Stack.Screen name="Top">{() => element}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  act(() => navigation.navigate('Top'));
  return navigation;
}

/** Switches to Android and returns a function that presses back. Call it before rendering. */
export function simulateAndroidBackButton() {
  const handlers = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
  return () => [...handlers].reverse().some((handler) => handler());
}
