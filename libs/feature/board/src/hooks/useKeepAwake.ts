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

    // Neither call awaits the other: the native module runs them in the order they are issued.
    const acquireWakeLock = () => {
      keepAwake.acquireWakeLock().catch((error: unknown) => {
        logger.logError('Wake lock acquisition failed', error);
      });
    };
    acquireWakeLock();
    // Android may recreate the activity in the background, and the new window has no lock.
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') acquireWakeLock();
    });

    return () => {
      subscription.remove();
      keepAwake.releaseWakeLock().catch((error: unknown) => {
        logger.logError('Wake lock release failed', error);
      });
    };
  }, [isEnabled, isBoardVisible, keepAwake, logger]);
}
