import { customAlphabet, nanoid } from 'nanoid';
import type { PairingAddress } from './pairingAddress';
import { CODE_LENGTH } from './protocol';
import { DEFAULT_ANCHOR, type PairingOffer } from './qrPayload';

export const CODE_LIFETIME_MS = 120_000;

export type EndReason =
  | 'noWifi'
  | 'listenFailed'
  | 'expired'
  | 'tooManyAttempts'
  | 'stopped'
  | 'backgrounded'
  | 'networkChanged'
  | 'viewerDisconnected'
  | 'connectionLost';

export interface ActivePairSession extends PairingOffer {
  /** `connected`: the code was accepted. `streaming`: a frame with a mesh was sent. */
  state: 'advertising' | 'connected' | 'streaming';
  startedAt: string;
}

interface InactivePairSession {
  state: 'idle' | 'ended';
  /** Why the previous attempt finished; null before the first. */
  endReason: EndReason | null;
}

export type PairSession = ActivePairSession | InactivePairSession;

const SESSION_ID_LENGTH = 8;
const IDLE_REASONS: (EndReason | null)[] = [null, 'noWifi', 'listenFailed', 'expired'];

/** nanoid draws from `crypto.getRandomValues`, without modulo bias. */
const generateCode = customAlphabet('0123456789', CODE_LENGTH);

export function createActiveSession(address: PairingAddress): ActivePairSession {
  return {
    id: nanoid(SESSION_ID_LENGTH),
    ...address,
    code: generateCode(),
    anchor: DEFAULT_ANCHOR,
    state: 'advertising',
    startedAt: new Date().toISOString(),
  };
}

export function createInactiveSession(endReason: EndReason | null): PairSession {
  return { state: IDLE_REASONS.includes(endReason) ? 'idle' : 'ended', endReason };
}

export function isSessionActive(session: PairSession): session is ActivePairSession {
  return session.state !== 'idle' && session.state !== 'ended';
}
