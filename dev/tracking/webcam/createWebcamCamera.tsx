import type { BrowserCamera } from '../browserCamera';

export function createWebcamCamera(): BrowserCamera {
  throw new Error('createWebcamCamera is not implemented');
}
