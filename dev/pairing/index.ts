import type { PairingServices } from '../../src/services/pairing/pairingServices';

export function createBrowserPairingServices(): PairingServices {
  return {};
}
