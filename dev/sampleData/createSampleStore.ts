import type { DeviceServices } from '@fivebar/shared-services';
import { createAppStore } from '@fivebar/shared-store';

const MINUTE_MS = 60_000;

/** Creates a store with a settable clock and no feedback, for writing sample data in the past. */
export async function createSampleStore(services: DeviceServices) {
  const nowMs = services.clock.getTimeMs();
  let timeMs = nowMs;
  const store = await createAppStore({
    ...services,
    clock: { getTimeMs: () => timeMs },
    haptics: { playHaptic: () => undefined },
    screenReader: { announceText: () => undefined },
  });
  return {
    ...store,
    setMinutesAgo: (minuteCount: number) => {
      timeMs = nowMs - minuteCount * MINUTE_MS;
    },
  };
}

export type SampleStore = Awaited<ReturnType<typeof createSampleStore>>;
