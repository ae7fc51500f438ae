import {
  ERRORS,
  isErrorCode,
  type ErrorCode,
  type Failure,
  type FieldErrors,
} from '@tapri/contract';
import { ZodError } from 'zod';

import { describeError, type Logger } from './config/logger';
import { isPastDeadline } from './db/failures';

const MAX_REPORTED_ISSUES = 10;

/** A refusal that the caller is meant to see. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly fields?: FieldErrors,
  ) {
    super(ERRORS[code].message);
  }
}

/** A refusal that ends by itself. */
export class Wait extends Refusal {
  constructor(
    code: ErrorCode,
    readonly seconds: number,
  ) {
    super(code);
  }
}

/** What HTTP and the socket both answer for an error. Anything unexpected is logged, not shown. */
export function toFailure(error: unknown, logger: Logger): Failure {
  if (error instanceof ZodError) return invalidInput(error);

  if (error instanceof Wait) {
    return { error: { code: error.code, message: error.message, retry_after_s: error.seconds } };
  }

  if (error instanceof Refusal) {
    return { error: { code: error.code, message: error.message, fields: error.fields } };
  }

  if (isPastDeadline(error)) {
    logger.warn('database deadline passed', describeError(error));
    return toFailure(new Refusal('rate_limited'), logger);
  }

  logger.error('unexpected error', describeError(error));
  return { error: { code: 'internal_error', message: ERRORS.internal_error.message } };
}

function invalidInput({ issues }: ZodError): Failure {
  const fields: FieldErrors = {};
  const sentences: string[] = [];

  for (const { path, message } of issues.slice(0, MAX_REPORTED_ISSUES)) {
    const field = path.join('.') || 'input';

    fields[field] ??= isErrorCode(message) ? message : 'invalid_input';
    sentences.push(`${field}: ${isErrorCode(message) ? ERRORS[message].message : message}`);
  }

  return { error: { code: 'invalid_input', message: sentences.join('; '), fields } };
}
