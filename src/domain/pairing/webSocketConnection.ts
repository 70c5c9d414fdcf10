import { CLOSE_CODES } from './protocol';
import type { TcpSocket, TcpSocketHandlers } from './tcpSocket';
import {
  createFrameDecoder,
  encodeCloseFrame,
  encodePingFrame,
  encodePongFrame,
  encodeTextFrame,
  type FrameEvent,
} from './webSocketFrames';
import { createHandshakeReader } from './webSocketHandshake';

interface ConnectionHandlers {
  /** A message, ping or pong has arrived. */
  onActivity(): void;
  onText(text: string): void;
  onDrain(): void;
  /** The peer or the network ended the connection. Not called after `close()`. */
  onClose(closeCode: number): void;
  /** The TCP socket has been released. Always the last call. */
  onRelease(): void;
}

export interface WebSocketConnection {
  socketHandlers: TcpSocketHandlers;
  /** False while earlier bytes fill the send buffer. */
  isWritable(): boolean;
  sendText(asciiText: string): void;
  sendPing(): void;
  /** Starts the closing handshake; `CLOSE_CODES.abnormal` drops the connection without one. */
  close(closeCode: number): void;
}

/** Time allowed for the last bytes to leave and for the peer's close frame to arrive. */
const CLOSE_TIMEOUT_MS = 1000;

/** Runs the server side of RFC 6455 on `socket`, for text messages only. */
export function acceptWebSocket(
  socket: TcpSocket,
  handlers: ConnectionHandlers,
): WebSocketConnection {
  const readHandshake = createHandshakeReader();
  const decodeFrames = createFrameDecoder();
  let state: 'handshake' | 'open' | 'closing' | 'ending' | 'released' = 'handshake';
  let isBufferFull = false;
  let unansweredPing: Uint8Array | null = null;
  let closeTimer: ReturnType<typeof setTimeout> | undefined;

  function writeData(dataBase64: string): void {
    if (state === 'open' && !socket.write(dataBase64)) {
      isBufferFull = true;
    }
  }

  function releaseSocket(): void {
    if (state !== 'released') {
      state = 'released';
      clearTimeout(closeTimer);
      socket.destroy();
      handlers.onRelease();
    }
  }

  function endSocket(dataBase64: string, closeCode: number): void {
    state = 'ending';
    closeTimer = setTimeout(releaseSocket, CLOSE_TIMEOUT_MS);
    handlers.onClose(closeCode);
    socket.end(dataBase64);
  }

  /** Only the newest ping waits for the buffer (section 5.5.3), so pongs never accumulate. */
  function answerPing(): void {
    if (unansweredPing && !isBufferFull) {
      writeData(encodePongFrame(unansweredPing));
      unansweredPing = null;
    }
  }

  function handleEvent(event: FrameEvent): void {
    if ('closeCode' in event) {
      if (state === 'open') {
        endSocket(encodeCloseFrame(event.closeCode), event.closeCode);
      } else {
        releaseSocket();
      }
    } else if (state === 'open') {
      handlers.onActivity();
      if (event.type === 'text') {
        handlers.onText(event.text);
      } else if (event.type === 'ping') {
        unansweredPing = event.payload;
        answerPing();
      }
    }
  }

  function handleData(chunk: Uint8Array): void {
    if (state === 'open' || state === 'closing') {
      decodeFrames(chunk).forEach(handleEvent);
    } else if (state === 'handshake') {
      const result = readHandshake(chunk);
      if (result?.isAccepted) {
        state = 'open';
        writeData(btoa(result.response));
        handleData(result.remainder);
      } else if (result) {
        endSocket(btoa(result.response), CLOSE_CODES.protocolError);
      }
    }
  }

  return {
    socketHandlers: {
      onData: handleData,
      onDrain() {
        isBufferFull = false;
        if (state === 'open') {
          answerPing();
          handlers.onDrain();
        }
      },
      onClose() {
        if (state === 'handshake' || state === 'open') {
          state = 'ending';
          handlers.onClose(CLOSE_CODES.abnormal);
        }
        releaseSocket();
      },
    },
    isWritable: () => !isBufferFull,
    sendText: asciiText => writeData(encodeTextFrame(asciiText)),
    sendPing: () => writeData(encodePingFrame()),
    close(closeCode) {
      if (state === 'open' && closeCode !== CLOSE_CODES.abnormal) {
        writeData(encodeCloseFrame(closeCode));
        state = 'closing';
        closeTimer = setTimeout(releaseSocket, CLOSE_TIMEOUT_MS);
      } else if (state === 'open' || state === 'handshake') {
        releaseSocket();
      }
    },
  };
}
