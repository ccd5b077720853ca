import pg from 'pg';

// SQLSTATE classes: connection exception, invalid authorisation, unknown database, insufficient resources, and
// operator intervention (shutdown, start-up, statement timeout).
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|28|3D|53|57)/;

const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT'
]);

// pg and pg-pool give these errors no code.
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|Query read timeout|timeout exceeded|Client has encountered|SASL:)/;

/**
 * Returns true when error means that PostgreSQL is unreachable or overloaded, rather than that the query is wrong.
 */
export function isDatabaseUnavailableError(error) {
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code);
  }

  return (
    error.syscall === 'connect' || NETWORK_ERROR_CODES.has(error.code) || DRIVER_MESSAGE_PATTERN.test(error.message)
  );
}
