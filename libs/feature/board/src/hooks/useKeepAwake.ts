import { useIsRouteVisible } from '@fivebar/shared-navigation';
import { useAppState, useAppStore } from '@fivebar/shared-store';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Holds the wake lock while the setting is on and the board is visible, also under a sheet. */
export function useKeepAwake(): void {
  const { keepAwake, logger } = useAppStore().services;
  const isEnabled = useAppState(({ settings }) => settings.keepAwake);
  const isBoardVisible = useIsRouteVisible('GroupBoard');

  useEffect(() => {
    if (!isEnabled || !isBoardVisible) return;

    // No call awaits another: the native module runs them in the order they are issued.
    const callKeepAwake = async (methodName: keyof typeof keepAwake) => {
      try {
        await keepAwake[methodName]();
      } catch (error) {
        logger.logError(`${methodName} failed`, error);
      }
    };
    void callKeepAwake('acquireWakeLock');
    // Android may recreate the activity in the background, and the new window has no lock.
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void callKeepAwake('acquireWakeLock');
    });

    return () => {
      subscription.remove();
      void callKeepAwake('releaseWakeLock');
    };
  }, [isEnabled, isBoardVisible, keepAwake, logger]);
}
