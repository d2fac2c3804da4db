import type { SystemAppearance } from '@fivebar/shared-services';
import { Appearance } from 'react-native';

export const systemAppearance: SystemAppearance = {
  setColorScheme(colorScheme) {
    Appearance.setColorScheme(colorScheme === 'system' ? 'auto' : colorScheme);
  },
};
