import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** SQLSTATE classes: connection exception, insufficient resources and operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;
const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT', 'ENOTFOUND'];
/** node-postgres raises these without an error code. */
const CLIENT_ERROR_MESSAGE = /^(Connection terminated|timeout exceeded|Client has encountered)/;

/** Drizzle's wrapper quotes the query's parameters, which must not reach a log. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isDatabaseUnavailable(thrown: unknown): boolean {
  const error = unwrapQueryError(thrown);
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  if ('code' in error) return SOCKET_ERROR_CODES.includes(String(error.code));
  return CLIENT_ERROR_MESSAGE.test(error.message);
}
