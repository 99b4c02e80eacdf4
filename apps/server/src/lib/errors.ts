import { STATUS_BY_ERROR_CODE, type ErrorCode } from '@muster/core/api/errors';

/** A refusal that is sent to the client. The app may show `message` to the user. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }

  toResponse(): Response {
    const { code, message, headers } = this;
    return Response.json(
      { error: { code, message } },
      { status: STATUS_BY_ERROR_CODE[code], headers },
    );
  }
}

/** A mistake that the operator can correct. It is printed without a stack trace. */
export class OperatorError extends Error {}

export function exitOnError(error: unknown): never {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
