import { Buffer } from 'node:buffer';
import type { IncomingMessage } from 'node:http';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import * as v from 'valibot';
import type { HttpServer, Plugin } from 'vite';
import { WebSocketServer, type WebSocket } from 'ws';
import {
  LOOPBACK_HOST,
  RELAY_PATH,
  relayCommandSchema,
  type RelayCommand,
  type RelayEvent,
} from './relayProtocol.mts';

const LOOPBACK_ORIGIN_PATTERN = /^https?:\/\/((?:127\.0\.0\.1|localhost)(?::\d+)?)$/;
const messageSchema = v.pipe(v.string(), v.parseJson(), relayCommandSchema);

/** Requiring a loopback name also rejects a foreign domain that resolves to this machine. */
function isOwnOrigin({ headers: { origin = '', host } }: IncomingMessage): boolean {
  return host !== undefined && LOOPBACK_ORIGIN_PATTERN.exec(origin)?.[1] === host;
}

/** Relays one listener to `page`, until the page closes or the listener and its sockets have. */
function relayListener(page: WebSocket): void {
  const sockets = new Map<number, Socket>();
  let nextSocketId = 0;
  const sendEvent = (event: RelayEvent): void => page.send(JSON.stringify(event));

  const listener = createServer({ noDelay: true }, socket => {
    const socketId = nextSocketId++;
    sockets.set(socketId, socket);
    sendEvent({ type: 'connection', socketId });
    socket.on('data', chunk =>
      sendEvent({ type: 'data', socketId, dataBase64: chunk.toString('base64') }),
    );
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      sockets.delete(socketId);
      sendEvent({ type: 'close', socketId });
    });
  });

  function runCommand(command: RelayCommand): void {
    if (command.type === 'closeListener') {
      listener.close();
      return;
    }
    const { socketId } = command;
    const socket = sockets.get(socketId);
    if (command.type === 'destroy') {
      socket?.destroy();
    } else if (command.type === 'end') {
      socket?.end(command.dataBase64, 'base64');
    } else {
      const data = Buffer.from(command.dataBase64, 'base64');
      socket?.write(data, () => sendEvent({ type: 'written', socketId, byteCount: data.length }));
    }
  }

  listener.on('error', () => page.close()).on('close', () => page.close());
  listener.listen(0, LOOPBACK_HOST, () =>
    sendEvent({ type: 'listening', port: (listener.address() as AddressInfo).port }),
  );
  page.on('message', message => {
    const result = v.safeParse(messageSchema, String(message));
    if (result.success) {
      runCommand(result.output);
    } else {
      page.close();
    }
  });
  page.on('error', () => page.terminate());
  page.on('close', () => {
    listener.close();
    sockets.forEach(socket => socket.destroy());
  });
}

function attachRelay({ httpServer }: { httpServer: HttpServer | null }): void {
  const webSocketServer = new WebSocketServer({ noServer: true });
  httpServer?.on('upgrade', (request: IncomingMessage, socket: Socket, head: Buffer) => {
    if (request.url !== RELAY_PATH) {
      return;
    }
    if (isOwnOrigin(request)) {
      webSocketServer.handleUpgrade(request, socket, head, relayListener);
    } else {
      socket.on('error', () => socket.destroy());
      socket.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n');
    }
  });
}

/** Gives the page, which cannot listen itself, real TCP listeners on the loopback interface. */
export function createTcpRelayPlugin(): Plugin {
  return {
    name: 'chiaro-tcp-relay',
    configureServer: attachRelay,
    configurePreviewServer: attachRelay,
  };
}
