import { DrizzleQueryError } from "drizzle-orm";
import { type DestinationStream, type Logger, pino } from "pino";

export type { Logger };

// Errors from libraries carry query parameters, rows and request headers, so only these parts pass.
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { ...describeError(error.cause), query: error.query };
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    message: error.message,
    code: "code" in error ? error.code : undefined,
    stack: error.stack,
  };
}

export function makeLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: describeError } }, destination);
}
