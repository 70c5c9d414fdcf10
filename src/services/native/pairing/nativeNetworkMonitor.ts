import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../../pairing/pairingServices';

/** iOS reports this address for an interface that has none. */
const UNSPECIFIED_ADDRESS = '0.0.0.0';

/** Names the interface, because a Wi-Fi without internet access is not the default network. */
async function fetchWifiAddress(): Promise<string | null> {
  const state = await NetInfo.fetch('wifi').catch(() => null);
  const address = state?.type === 'wifi' ? state.details.ipAddress : null;
  return address && address !== UNSPECIFIED_ADDRESS ? address : null;
}

export function createNativeNetworkMonitor(): NetworkMonitor {
  // Must precede every other call: by default netinfo polls a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onWifiAddress(listener) {
      let isSubscribed = true;
      // netinfo calls a new listener once with the current state.
      const unsubscribe = NetInfo.addEventListener(async () => {
        const address = await fetchWifiAddress();
        if (isSubscribed) {
          listener(address);
        }
      });
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },
  };
}
