/**
 * An accepted TCP connection. Outgoing bytes are base64, the form in which they cross to native
 * code. Every method is a no-op once the connection has closed.
 */
export interface TcpSocket {
  /** Returns false when the send buffer is full; `onDrain` follows once it is empty. */
  write(dataBase64: string): boolean;
  /** Sends `dataBase64`, then closes the connection. */
  end(dataBase64: string): void;
  /** Closes the connection and discards unsent bytes. */
  destroy(): void;
}

export interface TcpSocketHandlers {
  onData(chunk: Uint8Array): void;
  onDrain(): void;
  /** The peer closed the connection, or it failed. A link that goes silent reports nothing. */
  onClose(): void;
}
