import type { ErrorCode } from '@muster/core/api/errors';

const RETRYABLE_CLIENT_STATUSES = [401, 402, 408, 429];

export class RequestError extends Error {
  /** `status` is null without a reply. `code` is null unless the reply came from our server. */
  constructor(
    readonly status: number | null = null,
    readonly code: string | null = null,
    message = 'Muster could not be reached. Check your connection and try again.',
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof RequestError && error.code === code;
}

/** True when our server refused the request itself, so that repeating it cannot help. */
export function isRejection(error: unknown): error is RequestError {
  if (!(error instanceof RequestError) || error.code === null || error.status === null)
    return false;
  return (
    error.status >= 400 && error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

/** A sentence that can be shown to the user. */
export function getErrorMessage(error: unknown): string {
  return error instanceof RequestError ? error.message : 'Something went wrong. Try again.';
}

/** For background work that the next activation repeats. Any other error is rethrown. */
export function ignoreRequestError(error: unknown): void {
  if (!(error instanceof RequestError)) throw error;
}
