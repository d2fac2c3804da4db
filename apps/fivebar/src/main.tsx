import { registerRootComponent } from 'expo';
import { deviceServices } from './adapters';
import { FivebarRoot } from './FivebarRoot';

function PhoneRoot() {
  return <FivebarRoot services={deviceServices} />;
}

registerRootComponent(PhoneRoot);
