const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/**
 * Stops accepting connections and resolves when the requests in progress have finished, or after DRAIN_TIMEOUT_MS.
 */
export async function drainServer(server) {
  // server.close() ends only the connections that are idle at that moment. A busy one would be kept alive.
  server.prependListener('request', (request, response) => response.setHeader('Connection', 'close'));
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimeout = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);

  await new Promise(resolve => server.close(resolve));

  clearInterval(idleCheck);
  clearTimeout(drainTimeout);
}
