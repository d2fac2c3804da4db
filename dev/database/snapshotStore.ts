export interface Snapshot {
  bytes: Uint8Array;
  /** The number of commits that `bytes` includes. */
  commitCount: number;
}

const STORE_NAME = 'snapshots';
const SNAPSHOT_KEY = 'latest';

/** Opens the IndexedDB store that holds the latest copy of the database file. */
export async function openSnapshotStore() {
  const openRequest = indexedDB.open('fivebar');
  openRequest.onupgradeneeded = () =>
    openRequest.result.createObjectStore(STORE_NAME);
  await new Promise((resolve, reject) => {
    openRequest.onsuccess = resolve;
    openRequest.onerror = () => {
      reject(new Error('Cannot open IndexedDB', { cause: openRequest.error }));
    };
  });

  function runRequest<Result>(
    createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
  ) {
    const transaction = openRequest.result.transaction(STORE_NAME, 'readwrite');
    const request = createRequest(transaction.objectStore(STORE_NAME));
    transaction.commit();
    return new Promise<Result>((resolve, reject) => {
      transaction.oncomplete = () => {
        resolve(request.result);
      };
      transaction.onabort = () => {
        reject(
          new Error('IndexedDB transaction aborted', {
            cause: transaction.error,
          }),
        );
      };
    });
  }

  return {
    readSnapshot: () =>
      runRequest(
        (store) => store.get(SNAPSHOT_KEY) as IDBRequest<Snapshot | undefined>,
      ),
    writeSnapshot: (snapshot: Snapshot) =>
      runRequest((store) => store.put(snapshot, SNAPSHOT_KEY)),
  };
}
