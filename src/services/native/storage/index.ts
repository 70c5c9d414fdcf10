import type { StorageServices } from '../../storage/storageServices';
import { createNativeDatabase } from './createNativeDatabase';
import { createNativeFileSharer } from './createNativeFileSharer';

export function createNativeStorageServices(): StorageServices {
  return { database: createNativeDatabase(), fileSharer: createNativeFileSharer() };
}
