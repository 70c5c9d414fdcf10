import type { Observable } from '../observable';
import { encodeHeartbeat, encodeStreamFrame, type StreamFrame } from './streamMessages';
import type { WebSocketConnection } from './webSocketConnection';

/** What the viewer should show now; null while there is no mesh. */
export type StreamContent = Omit<StreamFrame, 't'> | null;

export interface ViewerStream {
  /** Sends the current content if it is due and both the rate limit and the socket allow it. */
  sendDueMessage(): void;
  stop(): void;
}

const MAX_FRAMES_PER_SECOND = 15;
const MIN_FRAME_INTERVAL_MS = Math.ceil(1000 / MAX_FRAMES_PER_SECOND);
const HEARTBEAT_INTERVAL_MS = 1000;

/**
 * Sends `content` on each change and once a second without one, once `sendDueMessage` is called.
 * Content is read and encoded only when it can be sent, so stale frames cost nothing.
 */
export function createViewerStream(
  connection: WebSocketConnection,
  content: Observable<StreamContent>,
  onFrameSent: () => void,
): ViewerStream {
  let isDue = true;
  let isThrottled = false;
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;
  let repeatTimer: ReturnType<typeof setTimeout> | undefined;
  const pingTimer = setInterval(connection.sendPing, HEARTBEAT_INTERVAL_MS);
  const unsubscribe = content.subscribe(requestSend);

  function requestSend(): void {
    isDue = true;
    sendDueMessage();
  }

  function endThrottle(): void {
    isThrottled = false;
    sendDueMessage();
  }

  function sendDueMessage(): void {
    if (!isDue || isThrottled || !connection.isWritable()) {
      return;
    }
    isDue = false;
    isThrottled = true;
    throttleTimer = setTimeout(endThrottle, MIN_FRAME_INTERVAL_MS);
    clearTimeout(repeatTimer);
    repeatTimer = setTimeout(requestSend, HEARTBEAT_INTERVAL_MS);

    const frame = content.getValue();
    if (frame) {
      connection.sendText(encodeStreamFrame({ t: Date.now(), ...frame }));
      onFrameSent();
    } else {
      connection.sendText(encodeHeartbeat(Date.now()));
    }
  }

  return {
    sendDueMessage,
    stop() {
      unsubscribe();
      clearInterval(pingTimer);
      clearTimeout(throttleTimer);
      clearTimeout(repeatTimer);
    },
  };
}
