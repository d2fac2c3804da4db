import type { Clock } from '@fivebar/shared-services';

export const clock: Clock = {
  getTimeMs: () => Date.now(),
};
