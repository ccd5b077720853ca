import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

function connectToDatabase(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);

  return host.startsWith('/') ? net.connect(`${host}/.s.PGSQL.${port}`) : net.connect(port, host);
}

/**
 * Starts a loopback TCP proxy for one test, through which it can interrupt its own connections to PostgreSQL.
 */
export async function startDatabaseProxy(testContext, databaseUrl) {
  const sockets = new Set();

  const server = net.createServer(clientSocket => {
    const databaseSocket = connectToDatabase(databaseUrl);

    sockets.add(clientSocket).add(databaseSocket);
    pipeline(clientSocket, databaseSocket, clientSocket, () => {});
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;
  proxyUrl.searchParams.delete('host');

  function refuseConnections() {
    server.close();
    sockets.forEach(socket => socket.destroy());
  }

  testContext.after(refuseConnections);

  return {
    databaseUrl: proxyUrl.href,
    refuseConnections,
    acceptConnections: () => once(server.listen(proxyUrl.port, '127.0.0.1'), 'listening'),
    stallOpenConnections: () => sockets.forEach(socket => socket.unpipe())
  };
}
