import type { DeviceServices, HapticEvent } from '@fivebar/shared-services';
import { v4 } from 'uuid';
import { getPageElement } from '../pageElements';
import { documentPicker, fileSharing, viewCapture } from './files';
import type { StorageServices } from './storage';

declare global {
  interface Window {
    /** The effects that a browser cannot show, for end-to-end tests to read. */
    deviceState: { hapticEvents: HapticEvent[]; isWakeLockHeld: boolean };
  }
}

export function createPreviewServices(
  storage: StorageServices,
): DeviceServices {
  window.deviceState = { hapticEvents: [], isWakeLockHeld: false };

  return {
    ...storage,
    documentPicker,
    fileSharing,
    viewCapture,
    clock: { getTimeMs: () => Date.now() },
    haptics: {
      playHaptic(event) {
        window.deviceState.hapticEvents.push(event);
      },
    },
    keepAwake: {
      async acquireWakeLock() {
        window.deviceState.isWakeLockHeld = true;
      },
      async releaseWakeLock() {
        window.deviceState.isWakeLockHeld = false;
      },
    },
    logger: {
      logError(message, error) {
        console.error(message, error);
      },
    },
    randomSource: {
      createUuid: () => v4(),
      getRandomUint32: () =>
        new DataView(
          crypto.getRandomValues(new Uint8Array(4)).buffer,
        ).getUint32(0),
    },
    screenReader: {
      announceText(text) {
        getPageElement('announcer').textContent = text;
      },
    },
    splashScreen: {
      async hideSplash() {
        getPageElement('splash').style.display = 'none';
      },
    },
    systemAppearance: {
      setColorScheme(colorScheme) {
        document.documentElement.style.colorScheme =
          colorScheme === 'system' ? 'light dark' : colorScheme;
      },
    },
  };
}
