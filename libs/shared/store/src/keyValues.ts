import type { DeviceServices } from '@fivebar/shared-services';

type StorageKey = 'schemaVersion' | 'lastOpenedGroupId';

/** Resolves with null if the read fails. */
export async function readKeyValue(
  { keyValueStorage, logger }: DeviceServices,
  key: StorageKey,
): Promise<string | null> {
  try {
    return await keyValueStorage.getItem(key);
  } catch (error) {
    logger.logError(`Key-value read failed: key=${key}`, error);
    return null;
  }
}

/** A failed write is logged and ignored. */
export async function writeKeyValue(
  { keyValueStorage, logger }: DeviceServices,
  key: StorageKey,
  value: string,
): Promise<void> {
  try {
    await keyValueStorage.setItem(key, value);
  } catch (error) {
    logger.logError(`Key-value write failed: key=${key}`, error);
  }
}
