import type { StorageServices } from '../../storage/storageServices';

export function createNativeStorageServices(): StorageServices {
  return {};
}
