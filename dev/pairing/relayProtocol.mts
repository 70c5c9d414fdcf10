import * as v from 'valibot';

/** Each WebSocket on this path owns one loopback TCP listener. Messages are JSON. */
export const RELAY_PATH = '/tcp-relay';

export const LOOPBACK_HOST = '127.0.0.1';

export const relayCommandSchema = v.variant('type', [
  v.object({ type: v.literal('closeListener') }),
  v.object({ type: v.literal('destroy'), socketId: v.number() }),
  v.object({ type: v.picklist(['write', 'end']), socketId: v.number(), dataBase64: v.string() }),
]);

/** From the page to the relay. */
export type RelayCommand = v.InferOutput<typeof relayCommandSchema>;

/** From the relay to the page. `written` acknowledges one `write`. */
export type RelayEvent =
  | { type: 'listening'; port: number }
  | { type: 'connection'; socketId: number }
  | { type: 'data'; socketId: number; dataBase64: string }
  | { type: 'written'; socketId: number; byteCount: number }
  | { type: 'close'; socketId: number };
