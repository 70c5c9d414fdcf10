import type { NetworkMonitor } from '../../src/services/pairing/pairingServices';
import { devOptions } from '../devOptions';
import { LOOPBACK_HOST } from './relayProtocol.mts';

export function isWifiEnabled(): boolean {
  return devOptions.getValue().network === 'wifi';
}

export const browserNetworkMonitor: NetworkMonitor = {
  onWifiAddress(listener) {
    const reportAddress = (): void => listener(isWifiEnabled() ? LOOPBACK_HOST : null);
    const initialTimer = setTimeout(reportAddress);
    const unsubscribe = devOptions.subscribe(reportAddress);
    return () => {
      clearTimeout(initialTimer);
      unsubscribe();
    };
  },
};
