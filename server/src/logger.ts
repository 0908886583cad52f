import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Copies an allowlist of fields: Drizzle's message and pg's `detail` contain SQL parameters. */
export function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query };
  }
  if (typeof error !== 'object' || error === null) {
    return { message: String(error) };
  }
  const { name, message, stack, code } = error as NodeJS.ErrnoException;
  return { name, message, stack, code };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
