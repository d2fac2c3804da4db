import type { KeepAwake } from '@fivebar/shared-services';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const WAKE_LOCK_TAG = 'fivebar';

export const keepAwake: KeepAwake = {
  async acquireWakeLock() {
    // On Android a tag left by a destroyed activity makes activation a no-op, so clear it first.
    // Both calls are issued synchronously so that releaseWakeLock cannot run between them.
    await Promise.all([
      deactivateKeepAwake(WAKE_LOCK_TAG),
      activateKeepAwakeAsync(WAKE_LOCK_TAG),
    ]);
  },

  releaseWakeLock: () => deactivateKeepAwake(WAKE_LOCK_TAG),
};
