import { useEffect, useState } from 'react';
import { isLocalHost } from '../../domain/pairing/pairingAddress';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector } from '../../store/hooks';

/** Returns false once the device is known to have no address on a private Wi-Fi. */
export function useHasWifi(): boolean {
  const { networkMonitor } = useServices();
  const isInBackground = useStoreSelector(state => state.shell.isInBackground);
  const [hasWifi, setHasWifi] = useState(true);
  // iOS reports no network change to a background app, so each return subscribes again.
  useEffect(() => {
    if (!isInBackground) {
      return networkMonitor.onWifiAddress(address =>
        setHasWifi(address !== null && isLocalHost(address)),
      );
    }
  }, [networkMonitor, isInBackground]);
  return hasWifi;
}
