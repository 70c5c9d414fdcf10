import type { EndReason, PairSession } from '../domain/pairing/pairSession';
import { colours } from './theme';

/** Full contrast, for the low-resolution cameras of headsets. */
export const qrColours = { module: '#000000', quietZone: '#FFFFFF' } as const;

export const PAIRING_STATES: Record<PairSession['state'], { label: string; dotColour: string }> = {
  idle: { label: 'Idle', dotColour: colours.textSecondary },
  advertising: { label: 'Advertising', dotColour: colours.warning },
  connected: { label: 'Connected', dotColour: colours.success },
  streaming: { label: 'Streaming', dotColour: colours.success },
  ended: { label: 'Ended', dotColour: colours.textSecondary },
};

export const END_MESSAGES: Record<EndReason, { title: string; text: string }> = {
  noWifi: {
    title: 'Connect both devices to the same Wi-Fi',
    text: 'Pairing needs a private network, like the one at home. It never uses mobile data.',
  },
  listenFailed: {
    title: 'Could not open a connection',
    text: 'Check that Chiaro may use the local network, then try again.',
  },
  expired: {
    title: 'The pairing code expired',
    text: 'A code lasts two minutes. Start again for a new one.',
  },
  tooManyAttempts: {
    title: 'Too many wrong pairing codes',
    text: 'Nothing was shared. Start again for a new code.',
  },
  stopped: { title: 'Pairing stopped', text: 'Nothing is being shared.' },
  backgrounded: {
    title: 'Pairing stopped when you left Chiaro',
    text: 'Keep the app on screen while you use the headset.',
  },
  networkChanged: {
    title: 'Pairing stopped when the Wi-Fi changed',
    text: 'Check that both devices are on the same network, then start again.',
  },
  viewerDisconnected: { title: 'The headset disconnected', text: 'Nothing is being shared.' },
  connectionLost: {
    title: 'The headset stopped answering',
    text: 'Check that it is awake and on the same Wi-Fi, then start again.',
  },
};
