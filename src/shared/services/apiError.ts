import { failureSchema, type ErrorCode, type FieldErrors } from '@tapri/contract';

type ApiErrorCode = ErrorCode | 'offline';

/** A request that the server refused, or that never reached it. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly fields: FieldErrors = {},
    readonly waitSeconds?: number,
  ) {
    super(code);
  }
}

/** The error that an answer from the server holds, if it holds one. */
export function refusalIn(answer: unknown): ApiError | null {
  const failure = failureSchema.safeParse(answer).data?.error;

  return failure ? new ApiError(failure.code, failure.fields, failure.retry_after_s) : null;
}

const DOWNLOAD_REFUSALS: Record<number, ErrorCode> = {
  404: 'not_found',
  422: 'location_not_removable',
  429: 'rate_limited',
};

/** A download's body goes to a file, so its status is all that there is to go by. */
export function refusalOfDownload(status: number): ApiError {
  return new ApiError(DOWNLOAD_REFUSALS[status] ?? 'internal_error');
}

export function codeOf(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}

/** A refusal's most telling code, which is its first field's if it names one. */
export function reasonOf(error: unknown): ErrorCode {
  const [reason = codeOf(error)] = error instanceof ApiError ? Object.values(error.fields) : [];

  return reason === 'offline' ? 'internal_error' : reason;
}

/** Whether the same request could succeed later. */
export function isTemporary(error: unknown): boolean {
  return ['offline', 'rate_limited', 'internal_error', 'update_required', 'suspended'].includes(
    codeOf(error),
  );
}

/** For `catch`, where a record that has gone is an answer and not a failure. */
export function nullIfNotFound(error: unknown): null {
  if (codeOf(error) === 'not_found') return null;
  throw error;
}
