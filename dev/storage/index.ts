import type { StorageServices } from '../../src/services/storage/storageServices';
import { browserFileSharer } from './browserFileSharer';
import { createBrowserDatabase } from './createBrowserDatabase';

export function createBrowserStorageServices(): StorageServices {
  return { database: createBrowserDatabase(), fileSharer: browserFileSharer };
}
