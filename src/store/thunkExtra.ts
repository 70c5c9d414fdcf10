import type { Services } from '../services/services';
import { createRepository, type Repository } from '../services/storage/createRepository';

/** The extra argument of every thunk. */
export interface ThunkExtra extends Services {
  repository: Repository;
}

export function createThunkExtra(services: Services): ThunkExtra {
  return { ...services, repository: createRepository(services.database) };
}
