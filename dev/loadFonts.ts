import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import boldUrl from 'fivebar/assets/fonts/Jost-Bold.ttf';
import mediumUrl from 'fivebar/assets/fonts/Jost-Medium.ttf';
import regularUrl from 'fivebar/assets/fonts/Jost-Regular.ttf';
import semiBoldUrl from 'fivebar/assets/fonts/Jost-SemiBold.ttf';

const URLS_BY_FAMILY = {
  'Jost-Regular': regularUrl,
  'Jost-Medium': mediumUrl,
  'Jost-SemiBold': semiBoldUrl,
  'Jost-Bold': boldUrl,
  MaterialDesignIcons: iconFontUrl,
};

/** Registers the fonts that the native projects bundle, under the same family names. */
export async function loadFonts(): Promise<void> {
  const fonts = Object.entries(URLS_BY_FAMILY);
  // @font-face rules, unlike FontFace objects, also apply in the copy that html2canvas draws.
  const style = document.createElement('style');
  style.textContent = fonts
    .map(
      ([family, url]) =>
        `@font-face { font-family: '${family}'; src: url('${url}'); }`,
    )
    .join('\n');
  document.head.append(style);
  await Promise.all(
    fonts.map(([family]) => document.fonts.load(`1em '${family}'`)),
  );
}
