export { KeypadSheet } from './ui/KeypadSheet/KeypadSheet';
export { QuickValuesScreen } from './ui/QuickValuesScreen/QuickValuesScreen';
