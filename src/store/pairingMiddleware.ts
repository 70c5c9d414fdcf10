import type { Middleware } from '@reduxjs/toolkit';
import type { Services } from '../services/services';

export function createPairingMiddleware(_services: Services): Middleware {
  return () => next => next;
}
