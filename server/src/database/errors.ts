import { DrizzleQueryError } from 'drizzle-orm';

// Socket errors, then the SQLSTATE codes for connection failure, shutdown and too many connections.
const CONNECTION_ERROR_CODE =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|0800\d|57P0\d|53300)$/;
// pg gives its own connection errors no code.
const CONNECTION_ERROR_MESSAGE = /Connection terminated|when trying to connect|is not queryable/;

function getDriverError(error: unknown): NodeJS.ErrnoException | undefined {
  const driverError = error instanceof DrizzleQueryError ? error.cause : error;
  return driverError instanceof Error ? driverError : undefined;
}

export function isConnectionError(error: unknown): boolean {
  const { code = '', message = '' } = getDriverError(error) ?? {};
  return CONNECTION_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(message);
}
