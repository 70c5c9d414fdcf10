import type { StorageServices } from '../../src/services/storage/storageServices';

export function createBrowserStorageServices(): StorageServices {
  return {};
}
