import { isDatabaseUnavailable } from '@muster/db/errors';
import { ApiError } from './errors';

/** Replaces an unexpected error with one that is safe to send to a client. */
export function mapToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  return isDatabaseUnavailable(error)
    ? new ApiError('unavailable', 'Muster is briefly unavailable. Try again shortly.')
    : new ApiError('internal_error', 'Something went wrong on our side. Try again shortly.');
}
