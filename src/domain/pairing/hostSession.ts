import { createObservable, type Observable } from '../observable';
import { CODE_LIFETIME_MS, type ActivePairSession, type EndReason } from './pairSession';
import {
  ACCEPTED_MESSAGE,
  CLOSE_CODES,
  isDeliberateClose,
  REFUSED_MESSAGE,
  SILENCE_TIMEOUT_MS,
} from './protocol';
import type { TcpSocket, TcpSocketHandlers } from './tcpSocket';
import { createViewerStream, type StreamContent, type ViewerStream } from './viewerStream';
import { acceptWebSocket, type WebSocketConnection } from './webSocketConnection';

interface HostSessionOptions {
  code: string;
  content: Observable<StreamContent>;
  onState(state: ActivePairSession['state']): void;
  /** Called once, also for `end()`. */
  onEnd(reason: EndReason): void;
}

export interface HostSession {
  acceptSocket(socket: TcpSocket): TcpSocketHandlers;
  end(reason: EndReason): void;
}

const MAX_WAITING_SOCKETS = 8;
const MAX_WRONG_CODES = 5;
/** Time from the TCP connection to the code, which includes the handshake. */
const AUTHENTICATION_TIMEOUT_MS = 5000;

/** Any other reason drops the connection, which the viewer reports as lost. */
const CLOSE_CODES_BY_REASON: Partial<Record<EndReason, number>> = {
  stopped: CLOSE_CODES.normal,
  backgrounded: CLOSE_CODES.goingAway,
};

/** Admits the first client that sends `code` and streams `content` to it alone. */
export function startHostSession({
  code,
  content,
  onState,
  onEnd,
}: HostSessionOptions): HostSession {
  const state = createObservable<ActivePairSession['state']>('advertising');
  const waitingConnections = new Set<WebSocketConnection>();
  let viewer: WebSocketConnection | undefined;
  let stream: ViewerStream | undefined;
  let wrongCodeCount = 0;
  let isEnded = false;
  /** The code's expiry until a viewer is admitted, then the silence timeout. */
  let endTimer = setTimeout(() => endSession('expired'), CODE_LIFETIME_MS);
  state.subscribe(onState);

  function endSession(reason: EndReason): void {
    if (!isEnded) {
      isEnded = true;
      clearTimeout(endTimer);
      stream?.stop();
      const closeCode = CLOSE_CODES_BY_REASON[reason] ?? CLOSE_CODES.abnormal;
      [viewer, ...waitingConnections].forEach(connection => connection?.close(closeCode));
      onEnd(reason);
    }
  }

  function restartSilenceTimer(): void {
    clearTimeout(endTimer);
    endTimer = setTimeout(() => endSession('connectionLost'), SILENCE_TIMEOUT_MS);
  }

  function admitViewer(connection: WebSocketConnection): void {
    waitingConnections.delete(connection);
    viewer = connection;
    stream = createViewerStream(connection, content, () => state.setValue('streaming'));
    restartSilenceTimer();
    connection.sendText(ACCEPTED_MESSAGE);
    state.setValue('connected');
    stream.sendDueMessage();
  }

  function refuseClient(connection: WebSocketConnection): void {
    connection.sendText(REFUSED_MESSAGE);
    connection.close(CLOSE_CODES.policyViolation);
    // A used code cannot be guessed, and counting on would let any client end the viewer's stream.
    if (!viewer && ++wrongCodeCount >= MAX_WRONG_CODES) {
      endSession('tooManyAttempts');
    }
  }

  function acceptSocket(socket: TcpSocket): TcpSocketHandlers {
    const authenticationTimer = setTimeout(
      () => connection.close(CLOSE_CODES.policyViolation),
      AUTHENTICATION_TIMEOUT_MS,
    );
    const connection = acceptWebSocket(socket, {
      onActivity() {
        if (connection === viewer) {
          restartSilenceTimer();
        }
      },
      onText(text) {
        clearTimeout(authenticationTimer);
        if (!viewer && text === code) {
          admitViewer(connection);
        } else if (connection !== viewer) {
          refuseClient(connection);
        }
      },
      onDrain: () => stream?.sendDueMessage(),
      onClose(closeCode) {
        if (connection === viewer) {
          endSession(isDeliberateClose(closeCode) ? 'viewerDisconnected' : 'connectionLost');
        }
      },
      onRelease() {
        clearTimeout(authenticationTimer);
        waitingConnections.delete(connection);
      },
    });
    waitingConnections.add(connection);
    if (isEnded || waitingConnections.size > MAX_WAITING_SOCKETS) {
      connection.close(CLOSE_CODES.abnormal);
    }
    return connection.socketHandlers;
  }

  return { acceptSocket, end: endSession };
}
