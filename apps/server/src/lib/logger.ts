import { unwrapQueryError } from '@muster/db/errors';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Keeps the type, code and stack frames. A message can quote user data, so it is dropped. */
function serializeError(thrown: unknown) {
  const error = unwrapQueryError(thrown);
  if (!(error instanceof Error)) return { type: typeof error };
  const stack = error.stack ?? '';
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: stack.slice(stack.indexOf(error.message) + error.message.length).trim(),
  };
}

/** Log an error as `logger.error({ err }, 'What failed')`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
