import type { DeviceServices } from '@fivebar/shared-services';
import { useEffect } from 'react';
import { Text } from 'react-native';

export function FivebarRoot({ services }: { services: DeviceServices }) {
  useEffect(() => {
    void services.splashScreen.hideSplash();
  }, [services]);
  return <Text>Fivebar</Text>;
}
