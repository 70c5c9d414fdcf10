import TcpSockets from 'react-native-tcp-socket';
import type { ConnectionHandler, TcpServer } from '../../pairing/pairingServices';

type NativeSocket = InstanceType<typeof TcpSockets.Socket>;

function adaptSocket(socket: NativeSocket, handleConnection: ConnectionHandler): void {
  // A write throws after `destroy()`, and on Android also after either side has ended the socket.
  let isWritable = true;
  let isClosed = false;
  const handlers = handleConnection({
    write: dataBase64 => isWritable && socket.write(dataBase64, 'base64'),
    end(dataBase64) {
      if (isWritable) {
        isWritable = false;
        socket.end(dataBase64, 'base64');
      }
    },
    destroy() {
      isWritable = false;
      if (!isClosed) {
        socket.destroy();
      }
    },
  });

  function handleClose(): void {
    isWritable = false;
    if (!isClosed) {
      isClosed = true;
      handlers.onClose();
    }
  }

  // Without `setEncoding`, `chunk` is always a Buffer.
  socket.on('data', chunk => handlers.onData(chunk as Uint8Array));
  socket.on('drain', handlers.onDrain);
  // The library closes the socket itself before it emits `end` or `error`.
  socket.on('end', handleClose).on('error', handleClose).on('close', handleClose);
}

export const nativeTcpServer: TcpServer = {
  listen(host, { onListening, onError }) {
    const server = TcpSockets.createServer({ noDelay: true });
    let handleConnection: ConnectionHandler | undefined;
    // Closing a server twice throws on an Android worker thread, which ends the process.
    let isClosed = false;

    server.on('connection', socket =>
      handleConnection && !isClosed ? adaptSocket(socket, handleConnection) : socket.destroy(),
    );
    // The library closes the server itself before it emits `error`.
    server.on('error', () => {
      if (!isClosed) {
        isClosed = true;
        onError();
      }
    });
    server.listen({ host, port: 0 }, () => {
      // `close()` has no effect until the server is listening, so an early one is repeated here.
      if (isClosed) {
        server.close();
      } else {
        handleConnection = onListening(server.address()!.port);
      }
    });

    return {
      close() {
        if (!isClosed) {
          isClosed = true;
          server.close();
        }
      },
    };
  },
};
