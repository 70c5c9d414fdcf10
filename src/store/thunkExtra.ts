import type { Services } from '../services/services';

/** The extra argument of every thunk. */
export interface ThunkExtra extends Services {}

export function createThunkExtra(services: Services): ThunkExtra {
  return services;
}
