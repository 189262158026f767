const DATABASE_NAME = 'jadewell-preview';
const STORE_NAME = 'snapshot';

/** Runs `operate` in one transaction and resolves with its result after the commit. */
function runTransaction<Result>(
  mode: IDBTransactionMode,
  operate: (store: IDBObjectStore) => Result,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onerror = () => reject(request.error);
    request.onsuccess = () => {
      const transaction = request.result.transaction(STORE_NAME, mode);
      const result = operate(transaction.objectStore(STORE_NAME));
      transaction.oncomplete = () => resolve(result);
      transaction.onabort = () => reject(transaction.error);
      request.result.close();
    };
  });
}

export async function readValue<Value>(key: string): Promise<Value | undefined> {
  const request = await runTransaction('readonly', (store) => store.get(key));
  return request.result as Value | undefined;
}

/** Stores each property of `values` under its name. */
export function writeValues(values: object): Promise<void> {
  return runTransaction('readwrite', (store) => {
    for (const [key, value] of Object.entries(values)) store.put(value, key);
  });
}
