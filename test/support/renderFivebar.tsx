import { createAppStore } from '@fivebar/shared-store';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { FivebarRoot } from '../../apps/fivebar/src/FivebarRoot';
import { addSampleGroup } from '../../dev/sampleData/addSampleGroup';
import { createFakeServices } from '../fakes';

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

export function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

export function flushPromises() {
  return act(async () => {});
}

/** Advances Jest's fake timers, which also drive the fake clock. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
