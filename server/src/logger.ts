import { pino, type DestinationStream, type LevelWithSilent, type Logger } from "pino";

/** Omits custom error properties, because a PostgreSQL error's `detail` contains row values. */
function serializeError(error: Error & { code?: unknown }): Record<string, unknown> {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
