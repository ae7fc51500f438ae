import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

const LOCK_NOT_AVAILABLE = '55P03';
const QUERY_CANCELED = '57014';

export function databaseErrorIn(error: unknown): DatabaseError | null {
  return error instanceof DrizzleQueryError && error.cause instanceof DatabaseError
    ? error.cause
    : null;
}

export function isLockedOut(error: unknown): boolean {
  return databaseErrorIn(error)?.code === LOCK_NOT_AVAILABLE;
}

export function isPastDeadline(error: unknown): boolean {
  return isLockedOut(error) || databaseErrorIn(error)?.code === QUERY_CANCELED;
}
