import type { DeviceServices } from '@fivebar/shared-services';

/** Prepares services that have empty in-memory storage, before the root mounts. */
export type Scenario = (services: DeviceServices) => Promise<void> | void;

const SCENARIOS: Record<string, Scenario> = {
  empty: () => undefined,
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
