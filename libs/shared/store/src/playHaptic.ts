import type { HapticEvent } from '@fivebar/shared-services';
import type { StoreContext } from './state';

export function playHaptic(
  { services, state }: StoreContext,
  event: HapticEvent,
): void {
  if (!state.getState().settings.haptics) return;
  try {
    services.haptics.playHaptic(event);
  } catch (error) {
    services.logger.logError(`Haptic failed: event=${event}`, error);
  }
}
