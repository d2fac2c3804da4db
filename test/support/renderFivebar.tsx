import { createAppStore } from '@fivebar/shared-store';
import { act, render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from '../../apps/fivebar/src/ErrorBoundary';
import { FivebarRoot } from '../../apps/fivebar/src/FivebarRoot';
import { addSampleGroup } from '../../dev/sampleData/addSampleGroup';
import { createFakeServices } from '../fakes';
import { pressButton } from './controls';

/** Renders the real root on services and waits for startup to finish. */
export async function launchFivebar(services = createFakeServices()) {
  render(<FivebarRoot services={services} />);
  await flushPromises();
  return services;
}

/** Unmounts the app and launches it again on the stored database and key-value items. */
export async function relaunchFivebar({ database, keyValueStorage }) {
  screen.unmount();
  return launchFivebar(
    createFakeServices({
      databaseBytes: database.exportBytes(),
      storedItems: { ...keyValueStorage.items },
    }),
  );
}

/** Calls seedStore with a store on a fresh install, then launches the app on its data. */
export async function launchWithData(seedStore) {
  const services = createFakeServices();
  seedStore(await createAppStore(services));
  services.haptics.playedEvents.length = 0;
  services.screenReader.announcements.length = 0;
  return launchFivebar(services);
}

/** Launches the app on the board of sampleGroup. */
export function launchOnBoard(sampleGroup, settings = {}) {
  return launchWithData((store) => {
    store.actions.updateSettings(settings);
    addSampleGroup(store, sampleGroup);
  });
}

export async function launchOnSettings(services = createFakeServices()) {
  await launchFivebar(services);
  pressButton('Settings');
  return services;
}

export function flushPromises() {
  return act(async () => {});
}

/** Advances Jest's fake timers, which also drive the fake clock. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns the store of the launched app, for states that no screen can cause or show. */
export function getRunningStore() {
  return screen.UNSAFE_getByType(ErrorBoundary).props.store;
}

/** Returns the names of the routes on the stack, bottom first. */
export function getRouteNames() {
  const [{ props }] = screen.UNSAFE_root.findAll(
    (node) => node.props.state?.type === 'stack',
  );
  return props.state.routes.map(({ name }) => name);
}
