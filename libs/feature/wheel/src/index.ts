export const WheelScreen = () => null;
