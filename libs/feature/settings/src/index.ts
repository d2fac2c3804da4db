export const SettingsScreen = () => null;
export const CustomPaletteScreen = () => null;
