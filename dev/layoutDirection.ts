import { I18nManager } from 'react-native';

const isRTL = new URLSearchParams(location.search).get('dir') === 'rtl';

// react-native-web's I18nManager is a stub that always reports left-to-right.
Object.assign(I18nManager, { isRTL, getConstants: () => ({ isRTL }) });

/** react-native-web takes the layout direction from a dir prop, which React Native's types lack. */
export const directionProps = { dir: isRTL ? 'rtl' : 'ltr' };
