import type { DeviceServices } from '@fivebar/shared-services';
import { createSampleStore } from '../sampleData/createSampleStore';
import { addGroupOfSize } from './edgeCases';

const COUNTER_COUNT = 4;

function rejectRequest(): Promise<never> {
  return Promise.reject(new Error('Simulated device failure'));
}

/** Makes every SQL statement that matches pattern throw. */
function failStatements(services: DeviceServices, pattern: RegExp): void {
  const { database } = services;
  services.database = {
    openConnection() {
      const connection = database.openConnection();
      return {
        executeSql(sql, parameters) {
          if (pattern.test(sql)) {
            throw new Error(`Simulated database failure: sql=${sql}`);
          }
          return connection.executeSql(sql, parameters);
        },
      };
    },
  };
}

async function addGroup(services: DeviceServices): Promise<void> {
  addGroupOfSize(await createSampleStore(services), COUNTER_COUNT);
}

export const FAILURE_SCENARIOS = {
  'open-failure': (services: DeviceServices) => {
    failStatements(services, /^PRAGMA/);
  },
  'migration-failure': (services: DeviceServices) => {
    failStatements(services, /CREATE TABLE/);
  },
  'newer-schema': ({ database }: DeviceServices) => {
    database.openConnection().executeSql('PRAGMA user_version = 999');
  },
  /** History fails to render. */
  'render-failure': async (services: DeviceServices) => {
    await addGroup(services);
    failStatements(services, /FROM results/);
  },
  'write-failure': async (services: DeviceServices) => {
    await addGroup(services);
    failStatements(services, /^COMMIT/);
  },
  /** Sharing, image capture and the file picker fail. */
  'file-failure': async (services: DeviceServices) => {
    await addGroup(services);
    services.fileSharing = {
      writeCacheFile: rejectRequest,
      openShareSheet: rejectRequest,
    };
    services.viewCapture = { capturePng: rejectRequest };
    services.documentPicker = { pickFile: rejectRequest };
  },
};
