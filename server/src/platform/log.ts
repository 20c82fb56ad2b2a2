import { destination, pino, type Logger } from 'pino';

/** Database errors carry row values in other properties, so only these are logged. */
function describeError(error: NodeJS.ErrnoException): object {
  const cause = error.cause instanceof Error ? describeError(error.cause) : undefined;
  return { type: error.name, code: error.code, message: error.message, stack: error.stack, cause };
}

/** One JSON object a line on standard error, which leaves standard output to the operator. */
export function createLog(level: string): Logger {
  return pino({ level, serializers: { err: describeError } }, destination(2));
}
