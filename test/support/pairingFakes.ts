import { createObservable } from '../../src/domain/observable';

/** Fake listeners exist in memory only; nothing binds or connects to this address. */
export const FAKE_ADDRESS = { host: '192.168.1.20', port: 50123 };

const HIGH_WATER_MARK_BYTES = 16_384;

/** Gives each test of the calling suite a clock that moves only through `advanceClock`. */
export function installFakeClock() {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-07T09:30:00.000Z') }));
  afterEach(() => jest.useRealTimers());
}

/** Moves the clock, and delivers everything that is in transit between fake sockets. */
export async function advanceClock(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

const deferCall = callback => Promise.resolve().then(callback);

/**
 * Connects a raw client to `handleConnection`, with asynchronous delivery in both directions.
 * Returns the client's end.
 */
function createFakeSocketPair(handleConnection, { onData, onClose } = {}) {
  const receivedChunks = [];
  const unreadChunks = [];
  let isLinkUp = true;
  let isReading = true;
  let needsDrain = false;
  const transmit = deliver => isLinkUp && deferCall(deliver);

  function deliverChunks() {
    if (!isReading) {
      return;
    }
    for (const chunk of unreadChunks.splice(0)) {
      receivedChunks.push(chunk);
      onData?.(chunk);
    }
    if (needsDrain) {
      needsDrain = false;
      serverHandlers.onDrain();
    }
  }

  const serverSocket = {
    write(dataBase64) {
      if (client.isServerClosed) {
        throw new Error('write was called after end or destroy');
      }
      unreadChunks.push(Buffer.from(dataBase64, 'base64'));
      transmit(deliverChunks);
      needsDrain = client.getUnreadByteCount() >= HIGH_WATER_MARK_BYTES;
      return !needsDrain;
    },
    end(dataBase64) {
      serverSocket.write(dataBase64);
      serverSocket.destroy();
    },
    destroy() {
      if (!client.isServerClosed) {
        client.isServerClosed = true;
        transmit(() => onClose?.());
        deferCall(() => serverHandlers.onClose());
      }
    },
  };

  const client = {
    isServerClosed: false,
    write: data => transmit(() => serverHandlers.onData(new Uint8Array(Buffer.from(data)))),
    destroy: () => transmit(() => serverHandlers.onClose()),
    getReceivedBytes: () => Buffer.concat(receivedChunks),
    getUnreadByteCount: () => Buffer.concat(unreadChunks).length,
    /** While false, the server's writes stay in its send buffer. */
    setReading(value) {
      isReading = value;
      transmit(deliverChunks);
    },
    /** Drops everything from now on, with no close event on either side. */
    cutLink() {
      isLinkUp = false;
    },
  };
  const serverHandlers = handleConnection(serverSocket);
  return client;
}

export function createFakePairingServices() {
  const wifiAddress = createObservable(FAKE_ADDRESS.host);
  const clients = [];
  let handleConnection = null;

  const tcpServer = {
    listen: jest.fn((_host, { onListening }) => {
      let isClosed = false;
      deferCall(() => {
        handleConnection = isClosed ? null : onListening(FAKE_ADDRESS.port);
      });
      return {
        close() {
          isClosed = true;
          handleConnection = null;
        },
      };
    }),
    isListening: () => handleConnection !== null,
    connectClient(handlers) {
      clients.push(createFakeSocketPair(handleConnection, handlers));
      return clients.at(-1);
    },
  };

  const networkMonitor = {
    onWifiAddress(listener) {
      const initialTimer = setTimeout(() => listener(wifiAddress.getValue()));
      const unsubscribe = wifiAddress.subscribe(listener);
      return () => {
        clearTimeout(initialTimer);
        unsubscribe();
      };
    },
    /** A new address, or null for no Wi-Fi, cuts every link. */
    setWifiAddress(address) {
      clients.forEach(client => client.cutLink());
      wifiAddress.setValue(address);
    },
  };

  return { tcpServer, networkMonitor };
}
