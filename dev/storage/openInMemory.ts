import {openStore, type AppStore, type StoreServices} from '../../src/storage';
import {filesOver} from '../device/files';
import {MemoryStore} from './memoryStore';

/** The real store, with memory in place of any service that is not given. */
export async function openInMemory(
  services: Partial<StoreServices> = {},
  now?: () => number,
): Promise<AppStore> {
  const result = await openStore(
    {
      storage: new MemoryStore(),
      files: filesOver(new MemoryStore()),
      ...services,
    },
    now,
  );
  if (result.status !== 'ready') {
    throw new Error(`The store did not open: ${result.status}`);
  }
  return result.store;
}
