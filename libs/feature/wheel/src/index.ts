export { WheelScreen } from './ui/WheelScreen/WheelScreen';
