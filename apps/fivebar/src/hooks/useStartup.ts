import type { DeviceServices } from '@fivebar/shared-services';
import {
  createAppStore,
  getStartupFailure,
  type AppStore,
  type StartupFailure,
} from '@fivebar/shared-store';
import { useCallback, useEffect, useState } from 'react';

type Startup =
  | { status: 'pending' }
  | { status: 'ready'; store: AppStore }
  | { status: 'failed'; failure: StartupFailure };

/** Creates the store, then hides the splash screen once either outcome has rendered. */
export function useStartup(services: DeviceServices) {
  const [startup, setStartup] = useState<Startup>({ status: 'pending' });

  const runStartup = useCallback(() => {
    createAppStore(services).then(
      (store) => setStartup({ status: 'ready', store }),
      (error: unknown) => {
        services.logger.logError('Startup failed', error);
        setStartup({ status: 'failed', failure: getStartupFailure(error) });
      },
    );
  }, [services]);

  useEffect(runStartup, [runStartup]);

  const isPending = startup.status === 'pending';
  useEffect(() => {
    if (isPending) return;
    services.splashScreen.hideSplash().catch((error: unknown) => {
      services.logger.logError('hideSplash failed', error);
    });
  }, [isPending, services]);

  return { startup, retryStartup: runStartup };
}
