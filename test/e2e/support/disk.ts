import type {Page} from '@playwright/test';

/** Everything the browser has stored, rows and files alike, as `key=value` lines. */
export function storedLines(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const settled = <T>(request: IDBRequest<T>): Promise<T> =>
      new Promise(resolve =>
        request.addEventListener('success', () => resolve(request.result)),
      );
    const lines: string[] = [];
    for (const {name} of await indexedDB.databases()) {
      const database = await settled(indexedDB.open(name!));
      for (const table of database.objectStoreNames) {
        const rows = database.transaction(table).objectStore(table);
        const [keys, values] = await Promise.all([
          settled(rows.getAllKeys()),
          settled(rows.getAll()),
        ]);
        lines.push(...keys.map((key, row) => `${String(key)}=${values[row]}`));
      }
      database.close();
    }
    return lines;
  });
}

/** Runs in the page: the browser's storage refuses one kind of call. */
export function refuse(call: 'get' | 'put'): void {
  IDBObjectStore.prototype[call] = () => {
    throw new Error('The disk does not answer.');
  };
}
