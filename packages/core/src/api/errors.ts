import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  account_deleted: 401,
  subscription_required: 402,
  forbidden: 403,
  not_found: 404,
  email_taken: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  unprocessable: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** `code` is any string, so that an older app can read the errors of a newer server. */
export const errorBodySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
