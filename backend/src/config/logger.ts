import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import winston, { type Logger } from 'winston';

export type { Logger };

export function createLogger(level: string, stream: NodeJS.WritableStream): Logger {
  return winston.createLogger({
    level,
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Stream({ stream })],
  });
}

/** An error as it may be logged. A database error's own message quotes members' values. */
export function describeError(error: unknown): Record<string, unknown> {
  if (error instanceof DrizzleQueryError) {
    return { ...describeError(error.cause), query: error.query };
  }

  if (error instanceof DatabaseError) {
    return { sql_state: error.code, constraint: error.constraint, routine: error.routine };
  }

  return { stack: error instanceof Error ? error.stack : typeof error };
}
