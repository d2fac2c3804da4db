import type { Settings } from '@fivebar/shared-domain';
import type { DeviceServices } from '@fivebar/shared-services';
import {
  createSampleStore,
  type SampleStore,
} from '../sampleData/createSampleStore';
import { addDemoGroups } from './demo';
import { addExtremeGroup, addGroupOfSize, addLongGame } from './edgeCases';
import { FAILURE_SCENARIOS } from './failures';

/** Prepares services that have empty in-memory storage, before the root mounts. */
export type Scenario = (services: DeviceServices) => Promise<void> | void;

const SAMPLE_COUNTER_COUNTS = [1, 2, 4, 12, 30, 500];

function createDataScenario(addData: (store: SampleStore) => void): Scenario {
  return async (services) => addData(await createSampleStore(services));
}

function createSettingsScenario(
  settings: Partial<Settings>,
  counterCount: number,
): Scenario {
  return createDataScenario((store) => {
    store.actions.updateSettings(settings);
    addGroupOfSize(store, counterCount);
  });
}

const SCENARIOS: Record<string, Scenario> = {
  empty: () => undefined,
  demo: async (services) => {
    addDemoGroups(await createSampleStore(services));
    // Starts on the Groups list.
    await services.keyValueStorage.setItem('lastOpenedGroupId', '');
  },
  extremes: createDataScenario(addExtremeGroup),
  'long-game': createDataScenario(addLongGame),
  compact: createSettingsScenario({ compact: true }, 12),
  'dark-palette': createSettingsScenario({ activePalette: 'dark' }, 4),
  'hidden-emoji': createSettingsScenario({ showEmoji: false }, 4),
  ...FAILURE_SCENARIOS,
  ...Object.fromEntries(
    SAMPLE_COUNTER_COUNTS.map((counterCount) => [
      `counters-${counterCount}`,
      createDataScenario((store) => addGroupOfSize(store, counterCount)),
    ]),
  ),
};

export function getScenario(name: string): Scenario {
  const scenario = Object.hasOwn(SCENARIOS, name) ? SCENARIOS[name] : undefined;
  if (!scenario) {
    throw new Error(
      `Unknown scenario "${name}". Available scenarios: ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  return scenario;
}
