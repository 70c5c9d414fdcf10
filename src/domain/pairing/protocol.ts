export const CODE_LENGTH = 6;

/** The host's two replies to the viewer's first message. */
export const ACCEPTED_MESSAGE = 'ok';
export const REFUSED_MESSAGE = 'refused';

export const SILENCE_TIMEOUT_MS = 5000;

/** Status codes of RFC 6455, section 7.4.1. */
export const CLOSE_CODES = {
  normal: 1000,
  goingAway: 1001,
  protocolError: 1002,
  unsupportedData: 1003,
  /** Reported when the TCP connection ends without a close frame; never sent. */
  abnormal: 1006,
  invalidPayload: 1007,
  policyViolation: 1008,
  messageTooBig: 1009,
} as const;

/** Returns true when `closeCode` means that the peer ended the session on purpose. */
export function isDeliberateClose(closeCode: number): boolean {
  return closeCode === CLOSE_CODES.normal || closeCode === CLOSE_CODES.goingAway;
}
