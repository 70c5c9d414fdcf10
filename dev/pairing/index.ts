import type { PairingServices } from '../../src/services/pairing/pairingServices';
import { browserNetworkMonitor } from './browserNetworkMonitor';
import { browserTcpServer } from './browserTcpServer';

export function createBrowserPairingServices(): PairingServices {
  return { tcpServer: browserTcpServer, networkMonitor: browserNetworkMonitor };
}
