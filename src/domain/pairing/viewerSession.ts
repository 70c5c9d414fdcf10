import { formatAddress, validateAddress, type PairingAddress } from './pairingAddress';
import {
  ACCEPTED_MESSAGE,
  isDeliberateClose,
  REFUSED_MESSAGE,
  SILENCE_TIMEOUT_MS,
} from './protocol';
import { parseStreamMessage, type StreamFrame } from './streamMessages';

type FinalState = 'refused' | 'unreachable' | 'lost' | 'ended';

export type ViewerState = 'connecting' | 'connected' | 'streaming' | FinalState;

export interface ViewerSocketHandlers {
  onOpen(): void;
  onMessage(data: unknown): void;
  onClose(closeCode: number): void;
}

export interface ViewerSocket {
  send(text: string): void;
  close(): void;
}

interface ViewerSessionOptions extends PairingAddress {
  code: string;
  /** Opens a WebSocket. It calls no handler before it returns. */
  openSocket(url: string, handlers: ViewerSocketHandlers): ViewerSocket;
  onState(state: ViewerState): void;
  /** Receives null while the host has no mesh. */
  onFrame(frame: StreamFrame | null): void;
}

export interface ViewerSession {
  disconnect(): void;
}

/** Includes the time that the browser's local network prompt may stay open. */
const CONNECT_TIMEOUT_MS = 10_000;
/** Allows for timer and render latency, so that a lost link is on screen within the timeout. */
const DISPLAY_LATENCY_MS = 250;
const QUEUE_DRAIN_MS = 100;

/** Connects to a host, sends `code` and reports frames until the session reaches a final state. */
export function startViewerSession(options: ViewerSessionOptions): ViewerSession {
  const { host, port, code, openSocket, onState, onFrame } = options;
  let state: ViewerState = 'connecting';
  let isFinished = false;
  let socket: ViewerSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setState(nextState: ViewerState): void {
    state = nextState;
    onState(state);
  }

  function finishSession(finalState: FinalState): void {
    if (!isFinished) {
      isFinished = true;
      clearTimeout(timer);
      socket?.close();
      setState(finalState);
    }
  }

  function failSession(): void {
    finishSession(state === 'connecting' ? 'unreachable' : 'lost');
  }

  function restartTimer(timeoutMs = SILENCE_TIMEOUT_MS - DISPLAY_LATENCY_MS): void {
    clearTimeout(timer);
    // After a stalled thread, the second timer lets queued messages be read before it fires.
    timer = setTimeout(() => {
      timer = setTimeout(failSession, QUEUE_DRAIN_MS);
    }, timeoutMs - QUEUE_DRAIN_MS);
  }

  function handleReply(data: unknown): void {
    if (data === ACCEPTED_MESSAGE) {
      restartTimer();
      setState('connected');
    } else {
      finishSession(data === REFUSED_MESSAGE ? 'refused' : 'unreachable');
    }
  }

  /** An invalid message is dropped, and counts as silence. */
  function handleStreamMessage(data: unknown): void {
    const message = parseStreamMessage(data);
    if (message) {
      restartTimer();
      if (message.frame && state === 'connected') {
        setState('streaming');
      }
      onFrame(message.frame);
    }
  }

  const handlers: ViewerSocketHandlers = {
    onOpen() {
      if (!isFinished) {
        restartTimer();
        socket?.send(code);
      }
    },
    onMessage(data) {
      if (state === 'connecting') {
        handleReply(data);
      } else if (!isFinished) {
        handleStreamMessage(data);
      }
    },
    onClose(closeCode) {
      if (state !== 'connecting' && isDeliberateClose(closeCode)) {
        finishSession('ended');
      } else {
        failSession();
      }
    },
  };

  function connectSocket(): void {
    restartTimer(CONNECT_TIMEOUT_MS);
    try {
      socket = openSocket(`ws://${formatAddress(options)}`, handlers);
    } catch {
      // A browser that forbids `ws://` on an HTTPS page throws from the WebSocket constructor.
      failSession();
    }
  }

  onState(state);
  if (validateAddress(host, String(port)).isValid) {
    connectSocket();
  } else {
    failSession();
  }
  return { disconnect: () => finishSession('ended') };
}
