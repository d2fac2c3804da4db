export const KeypadSheet = () => null;
export const QuickValuesScreen = () => null;
