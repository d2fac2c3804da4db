import type { DeviceServices } from '@fivebar/shared-services';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import { loadPersistentDatabase } from '../database/persistentDatabase';
import { createSqlJsDatabase } from '../database/sqlJsDatabase';

export type StorageServices = Pick<
  DeviceServices,
  'database' | 'keyValueStorage'
>;

const loadSqlJs = () => initSqlJs({ locateFile: () => wasmUrl });

export async function loadPersistentStorage(): Promise<StorageServices> {
  return {
    database: await loadPersistentDatabase(await loadSqlJs()),
    keyValueStorage: {
      getItem: async (key) => localStorage.getItem(key),
      async setItem(key, value) {
        localStorage.setItem(key, value);
      },
    },
  };
}

export async function createMemoryStorage(): Promise<StorageServices> {
  const items = new Map<string, string>();
  return {
    database: createSqlJsDatabase(await loadSqlJs()),
    keyValueStorage: {
      getItem: async (key) => items.get(key) ?? null,
      async setItem(key, value) {
        items.set(key, value);
      },
    },
  };
}
