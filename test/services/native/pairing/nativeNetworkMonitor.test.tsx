import { DeviceEventEmitter, NativeModules } from 'react-native';
import { advanceClock, installFakeClock } from '../../../support/pairingFakes';

// The library's own JavaScript runs on a mock of its native module, which it reads at import.
const getCurrentState = jest.fn();
NativeModules.RNCNetInfo = {
  getCurrentState,
  configure() {},
  addListener() {},
  removeListeners() {},
};
const {
  createNativeNetworkMonitor,
} = require('../../../../src/services/native/pairing/nativeNetworkMonitor');

installFakeClock();

beforeEach(() => {
  global.fetch = jest.fn(() => new Promise(() => {}));
});

/** `defaultType` is the system's default network, and `ipAddress` that of the Wi-Fi interface. */
async function setNetwork(defaultType, ipAddress) {
  const createState = (type = defaultType) => ({
    type,
    isConnected: type === defaultType && type !== 'none',
    details: type === 'wifi' ? { ipAddress } : {},
  });
  getCurrentState.mockImplementation(async type => createState(type));
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', createState());
  await advanceClock();
}

test.each([
  ['wifi', '192.168.1.20', '192.168.1.20'],
  ['cellular', '192.168.1.20', '192.168.1.20'],
  ['cellular', '0.0.0.0', null],
  ['none', undefined, null],
])(
  'default network %s with Wi-Fi address %s reports %s, without a request',
  async (type, ipAddress, expectedAddress) => {
    await setNetwork(type, ipAddress);
    const listener = jest.fn();
    const unsubscribe = createNativeNetworkMonitor().onWifiAddress(listener);
    expect(listener).not.toHaveBeenCalled();
    await advanceClock(120_000);
    expect(listener).toHaveBeenLastCalledWith(expectedAddress);
    expect(global.fetch).not.toHaveBeenCalled();
    unsubscribe();
  },
);

test('changes are reported until unsubscribing, which also cancels a pending report', async () => {
  await setNetwork('wifi', '192.168.1.20');
  const listener = jest.fn();
  const unsubscribe = createNativeNetworkMonitor().onWifiAddress(listener);
  await setNetwork('none');
  expect(listener).toHaveBeenLastCalledWith(null);

  const pendingChange = setNetwork('wifi', '192.168.1.21');
  unsubscribe();
  await pendingChange;
  expect(listener).toHaveBeenLastCalledWith(null);
});
