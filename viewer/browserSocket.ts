import { CLOSE_CODES } from '../src/domain/pairing/protocol';
import type { ViewerSocket, ViewerSocketHandlers } from '../src/domain/pairing/viewerSession';

export function openBrowserSocket(url: string, handlers: ViewerSocketHandlers): ViewerSocket {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = event => handlers.onMessage(event.data);
  socket.onclose = event => handlers.onClose(event.code);
  return { send: text => socket.send(text), close: () => socket.close(CLOSE_CODES.normal) };
}
