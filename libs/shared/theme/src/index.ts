export type { ThemeColors } from './colors';
export { fixedColors } from './colors';
export * from './ThemeProvider';
export * from './themes';
export * from './tokens';
export * from './typography';
export * from './useThemedStyles';
