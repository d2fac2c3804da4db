import { Appearance } from 'react-native';
import { systemAppearance } from './systemAppearance';

test.each([
  ['system', 'auto'],
  ['light', 'light'],
  ['dark', 'dark'],
])('setColorScheme maps %s to %s', (colorScheme, expectedScheme) => {
  const setNativeScheme = jest.spyOn(Appearance, 'setColorScheme');

  systemAppearance.setColorScheme(colorScheme);

  expect(setNativeScheme).toHaveBeenLastCalledWith(expectedScheme);
});
