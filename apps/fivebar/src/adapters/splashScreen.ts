import type { SplashScreen } from '@fivebar/shared-services';
import BootSplash from 'react-native-bootsplash';

export const splashScreen: SplashScreen = {
  hideSplash: () => BootSplash.hide({ fade: true }),
};
