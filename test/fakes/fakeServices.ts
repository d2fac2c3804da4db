import type { DeviceServices, HapticEvent } from '@fivebar/shared-services';
import { createFakeDatabase } from './fakeDatabase';
import {
  createFakeDocumentPicker,
  createFakeFileSharing,
  createFakeViewCapture,
} from './fakeFiles';
import { createFakeRandomSource } from './fakeRandomSource';

interface FakeServicesOptions {
  databaseBytes?: Uint8Array;
  storedItems?: Record<string, string>;
  randomSeed?: number;
}

/** Creates a fake of every device service. Use jest.spyOn on a method to make it fail. */
export function createFakeServices({
  databaseBytes,
  storedItems,
  randomSeed,
}: FakeServicesOptions = {}) {
  const items: Record<string, string> = { ...storedItems };
  const playedEvents: HapticEvent[] = [];
  const announcements: string[] = [];
  const loggedErrors: { message: string; error: unknown }[] = [];

  const services = {
    clock: { getTimeMs: () => Date.now() },
    database: createFakeDatabase(databaseBytes),
    documentPicker: createFakeDocumentPicker(),
    fileSharing: createFakeFileSharing(),
    haptics: {
      playedEvents,
      playHaptic(event) {
        playedEvents.push(event);
      },
    },
    keepAwake: {
      isWakeLockHeld: false,
      async acquireWakeLock() {
        services.keepAwake.isWakeLockHeld = true;
      },
      async releaseWakeLock() {
        services.keepAwake.isWakeLockHeld = false;
      },
    },
    keyValueStorage: {
      items,
      getItem: async (key) => items[key] ?? null,
      async setItem(key, value) {
        items[key] = value;
      },
    },
    logger: {
      loggedErrors,
      logError(message, error) {
        loggedErrors.push({ message, error });
      },
    },
    randomSource: createFakeRandomSource(randomSeed),
    screenReader: {
      announcements,
      announceText(text) {
        announcements.push(text);
      },
    },
    splashScreen: {
      isVisible: true,
      async hideSplash() {
        services.splashScreen.isVisible = false;
      },
    },
    systemAppearance: {
      colorScheme: 'system',
      setColorScheme(colorScheme) {
        services.systemAppearance.colorScheme = colorScheme;
      },
    },
    viewCapture: createFakeViewCapture(),
  };
  return services satisfies DeviceServices;
}
