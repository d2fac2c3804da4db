import type { Database } from './database';
import type {
  Clock,
  Haptics,
  KeepAwake,
  KeyValueStorage,
  Logger,
  RandomSource,
  ScreenReader,
  SplashScreen,
  SystemAppearance,
} from './device';
import type { DocumentPicker, FileSharing, ViewCapture } from './files';

/** Everything the app needs from the device. Each entry point passes one to FivebarRoot. */
export interface DeviceServices {
  clock: Clock;
  database: Database;
  documentPicker: DocumentPicker;
  fileSharing: FileSharing;
  haptics: Haptics;
  keepAwake: KeepAwake;
  keyValueStorage: KeyValueStorage;
  logger: Logger;
  randomSource: RandomSource;
  screenReader: ScreenReader;
  splashScreen: SplashScreen;
  systemAppearance: SystemAppearance;
  viewCapture: ViewCapture;
}
