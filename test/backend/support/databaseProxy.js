import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { withConnection } from '../../../backend/app/database.js';

/** Starts a TCP proxy in front of the test database, so that a test can cut only its own connections. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = await withConnection(databaseUrl, (client) => client);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let mode = 'forward';

  function relayData(source, destination) {
    sockets.add(source);
    source.on('data', (chunk) => mode === 'forward' && destination.write(chunk));
    source.on('error', () => {});
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (mode === 'reset') return clientSocket.destroy();
    const serverSocket = connect({ ...target, noDelay: true });
    relayData(clientSocket, serverSocket);
    relayData(serverSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** `newMode` is 'forward', 'reset' (close every connection) or 'discard' (drop all data silently). */
  function setMode(newMode) {
    mode = newMode;
    if (mode === 'reset') sockets.forEach((socket) => socket.destroy());
  }

  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {
    url: `postgres://${credentials}@127.0.0.1:${server.address().port}/${database}`,
    setMode,
    stop() {
      setMode('reset');
      server.close();
    },
  };
}
