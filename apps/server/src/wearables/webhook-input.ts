import { timingSafeEqual } from 'node:crypto';
import type { z } from 'zod';
import { hashSha256 } from '../lib/crypto';
import { ApiError } from '../lib/errors';
import { parseInput } from '../lib/route';

/** Compares in constant time. Hashing first gives both sides the same length. */
export function isSecretEqual(actual: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(hashSha256(actual)), Buffer.from(hashSha256(expected)));
}

/** A webhook's body arrives as bytes, so that the sender is authenticated before it is parsed. */
export function parseWebhookBody<Schema extends z.ZodType>(schema: Schema, body: Uint8Array) {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder().decode(body));
  } catch {
    throw new ApiError('invalid_request', 'The webhook body is not valid JSON.');
  }
  return parseInput(schema, json);
}
