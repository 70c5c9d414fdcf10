import type { Unsubscribe } from '../../domain/observable';
import type { TcpSocket, TcpSocketHandlers } from '../../domain/pairing/tcpSocket';

export type ConnectionHandler = (socket: TcpSocket) => TcpSocketHandlers;

interface TcpListenerHandlers {
  /** Receives the port that the system chose, and returns the handler of each connection. */
  onListening(port: number): ConnectionHandler;
  /** Binding or accepting failed, and the listener is closed. */
  onError(): void;
}

interface TcpListener {
  /** Stops accepting, also before `onListening`. Accepted sockets stay open. */
  close(): void;
}

export interface TcpServer {
  /** Binds a free port of `host`. Calls `handlers` asynchronously, and never after `close()`. */
  listen(host: string, handlers: TcpListenerHandlers): TcpListener;
}

export interface NetworkMonitor {
  /**
   * Reports the Wi-Fi interface's IPv4 address, or null without one: asynchronously after
   * subscribing, then whenever it may have changed.
   */
  onWifiAddress(listener: (address: string | null) => void): Unsubscribe;
}

export interface PairingServices {
  tcpServer: TcpServer;
  networkMonitor: NetworkMonitor;
}
