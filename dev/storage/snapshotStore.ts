/** The database file after `revision` transactions. */
interface Snapshot {
  revision: number;
  bytes: Uint8Array;
}

const INDEXED_DB_NAME = 'chiaro';
const STORE_NAME = 'snapshots';
const SNAPSHOT_KEY = 'chiaro.db';

/** Resolves with the request's result once its transaction has committed. */
function runRequest<Result>(
  mode: IDBTransactionMode,
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const openRequest = indexedDB.open(INDEXED_DB_NAME);
    openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
    openRequest.onerror = () => reject(openRequest.error);
    openRequest.onsuccess = () => {
      const transaction = openRequest.result.transaction(STORE_NAME, mode);
      const request = createRequest(transaction.objectStore(STORE_NAME));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
      openRequest.result.close();
    };
  });
}

export function readSnapshot(): Promise<Snapshot | undefined> {
  return runRequest('readonly', store => store.get(SNAPSHOT_KEY));
}

export async function writeSnapshot(snapshot: Snapshot): Promise<void> {
  await runRequest('readwrite', store => store.put(snapshot, SNAPSHOT_KEY));
}
