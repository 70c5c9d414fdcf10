import { mat4 } from 'gl-matrix';
import { validateAddress } from './pairingAddress';
import { acceptInput, rejectInput, type ParseResult } from './parseResult';
import { CODE_LENGTH } from './protocol';

export type PairingOffer = {
  id: string;
  host: string;
  port: number;
  code: string;
  /** The face's pose in QR space (+y up, +z out of the screen): column-major, in metres. */
  anchor: number[];
};

/** Places the face 0.2 m above the centre of the QR, facing the same way. */
export const DEFAULT_ANCHOR = [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0.2, 0, 1];

/** Nominal side of the QR symbol on the phone's screen, without its quiet zone. */
export const QR_SIDE_METRES = 0.045;

const SCHEME = 'chiaro:';
const HEADER = `${SCHEME}1`;
const MAX_PAYLOAD_BYTES = 120;
const MAX_ANCHOR_MAGNITUDE = 10;
const DETERMINANT_TOLERANCE = 0.05;
const DECIMAL = '-?\\d+(?:\\.\\d+)?(?:e-\\d+)?';
const PAYLOAD_PATTERN = new RegExp(
  [
    `^${HEADER}`,
    '([\\w-]+)',
    '([\\d.]+)',
    '(\\d+)',
    `(\\d{${CODE_LENGTH}})`,
    `(${DECIMAL}(?:,${DECIMAL}){15})$`,
  ].join('\\|'),
);
const DAMAGED_MESSAGE = 'This QR code is damaged. Start pairing again on the phone';

export function formatQrPayload({ id, host, port, code, anchor }: PairingOffer): string {
  const payload = [HEADER, id, host, port, code, anchor.join(',')].join('|');
  if (payload.length > MAX_PAYLOAD_BYTES) {
    throw new RangeError(
      `payload.length must be at most ${MAX_PAYLOAD_BYTES}, received ${payload.length}`,
    );
  }
  return payload;
}

/** Returns true when `anchor` is affine, keeps the face's volume and places it nearby. */
function isUsableAnchor(anchor: number[]): boolean {
  return (
    [anchor[3], anchor[7], anchor[11], anchor[15] - 1].every(value => value === 0) &&
    anchor.every(value => Math.abs(value) <= MAX_ANCHOR_MAGNITUDE) &&
    Math.abs(mat4.determinant(anchor) - 1) <= DETERMINANT_TOLERANCE
  );
}

export function parseQrPayload(text: string): ParseResult<PairingOffer> {
  const payload = text.trim();
  if (!payload.startsWith(SCHEME)) {
    return rejectInput('This QR code is not from Chiaro');
  }
  if (!payload.startsWith(`${HEADER}|`)) {
    return rejectInput('This QR code is from another version of Chiaro. Update both apps');
  }
  const match = payload.length <= MAX_PAYLOAD_BYTES && PAYLOAD_PATTERN.exec(payload);
  if (!match) {
    return rejectInput(DAMAGED_MESSAGE);
  }
  const [, id, host, portText, code, anchorText] = match;
  const address = validateAddress(host, portText);
  if (!address.isValid) {
    return address;
  }
  const anchor = anchorText.split(',').map(Number);
  return isUsableAnchor(anchor)
    ? acceptInput({ id, ...address.value, code, anchor })
    : rejectInput(DAMAGED_MESSAGE);
}
