import type { DeviceServices } from '@fivebar/shared-services';
import { clock } from './clock';
import { database } from './database';
import { documentPicker } from './documentPicker';
import { fileSharing } from './fileSharing';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { keyValueStorage } from './keyValueStorage';
import { logger } from './logger';
import { randomSource } from './randomSource';
import { screenReader } from './screenReader';
import { splashScreen } from './splashScreen';
import { systemAppearance } from './systemAppearance';
import { viewCapture } from './viewCapture';

export const deviceServices: DeviceServices = {
  clock,
  database,
  documentPicker,
  fileSharing,
  haptics,
  keepAwake,
  keyValueStorage,
  logger,
  randomSource,
  screenReader,
  splashScreen,
  systemAppearance,
  viewCapture,
};
