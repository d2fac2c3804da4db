export { CustomPaletteScreen } from './ui/CustomPaletteScreen/CustomPaletteScreen';
export { SettingsScreen } from './ui/SettingsScreen/SettingsScreen';
