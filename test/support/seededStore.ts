import type { Plan } from '../../src/domain/plan/planSchema';
import { createStore } from '../../src/store/createStore';
import { createFakeServices } from './fakeServices';
import { createSeededRepository } from './storageFakes';

/** Returns a store over a database that holds `plans`, with its services and a second repository. */
export async function createSeededStore(plans: Plan[] = []) {
  const { database, repository } = await createSeededRepository(plans);
  const services = await createFakeServices({ database });
  const { dispatch, getState } = createStore(services);
  const getToastMessage = () => getState().shell.toast?.message;
  return { ...services, repository, dispatch, getState, getToastMessage };
}
