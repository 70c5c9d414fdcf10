import type { PairingServices } from '../../pairing/pairingServices';
import { createNativeNetworkMonitor } from './nativeNetworkMonitor';
import { nativeTcpServer } from './nativeTcpServer';

export function createNativePairingServices(): PairingServices {
  return { tcpServer: nativeTcpServer, networkMonitor: createNativeNetworkMonitor() };
}
