import { byteLength, toByteArray } from 'base64-js';
import type { ConnectionHandler, TcpServer } from '../../src/services/pairing/pairingServices';
import { isWifiEnabled } from './browserNetworkMonitor';
import { keepInForeground } from './keepInForeground';
import { RELAY_PATH, type RelayCommand, type RelayEvent } from './relayProtocol.mts';

type EventHandler = (event: RelayEvent) => void;

/** The threshold at which react-native-tcp-socket's `write` returns false. */
const HIGH_WATER_MARK_BYTES = 16_384;

/** Hands one relayed socket to `handleConnection`, and returns the handler of its events. */
function openRelayedSocket(
  socketId: number,
  sendCommand: (command: RelayCommand) => void,
  handleConnection: ConnectionHandler,
): EventHandler {
  let bufferedByteCount = 0;
  // Without Wi-Fi nothing reaches the peer, not even the end of the connection.
  const transmitCommand = (command: RelayCommand): void => {
    if (isWifiEnabled()) {
      sendCommand(command);
    }
  };
  const handlers = handleConnection({
    write(dataBase64) {
      bufferedByteCount += byteLength(dataBase64);
      transmitCommand({ type: 'write', socketId, dataBase64 });
      return bufferedByteCount < HIGH_WATER_MARK_BYTES;
    },
    end: dataBase64 => transmitCommand({ type: 'end', socketId, dataBase64 }),
    destroy: () => transmitCommand({ type: 'destroy', socketId }),
  });

  return event => {
    if (event.type === 'data' && isWifiEnabled()) {
      handlers.onData(toByteArray(event.dataBase64));
    } else if (event.type === 'written') {
      bufferedByteCount -= event.byteCount;
      if (bufferedByteCount === 0) {
        handlers.onDrain();
      }
    } else if (event.type === 'close') {
      handlers.onClose();
    }
  };
}

/** Listens through the relay in the dev or preview server, which binds only 127.0.0.1. */
export const browserTcpServer: TcpServer = {
  listen(_host, { onListening, onError }) {
    const relay = new WebSocket(location.origin.replace(/^http/, 'ws') + RELAY_PATH);
    const eventHandlers = new Map<number, EventHandler>();
    const releaseForeground = keepInForeground();
    let handleConnection: ConnectionHandler | undefined;
    let isClosed = false;

    function sendCommand(command: RelayCommand): void {
      if (relay.readyState === WebSocket.OPEN) {
        relay.send(JSON.stringify(command));
      }
    }

    relay.onmessage = ({ data }) => {
      const event: RelayEvent = JSON.parse(data);
      if (event.type === 'listening') {
        handleConnection = onListening(event.port);
      } else if (event.type !== 'connection') {
        eventHandlers.get(event.socketId)?.(event);
      } else if (handleConnection && !isClosed) {
        const { socketId } = event;
        eventHandlers.set(socketId, openRelayedSocket(socketId, sendCommand, handleConnection));
      } else {
        sendCommand({ type: 'destroy', socketId: event.socketId });
      }
      if (event.type === 'close') {
        eventHandlers.delete(event.socketId);
      }
    };
    relay.onclose = () => {
      eventHandlers.forEach((handleEvent, socketId) => handleEvent({ type: 'close', socketId }));
      if (!isClosed) {
        onError();
      }
      releaseForeground();
    };

    return {
      close() {
        isClosed = true;
        if (handleConnection) {
          sendCommand({ type: 'closeListener' });
        } else {
          relay.close();
        }
      },
    };
  },
};
