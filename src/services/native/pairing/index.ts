import type { PairingServices } from '../../pairing/pairingServices';

export function createNativePairingServices(): PairingServices {
  return {};
}
