import type { Vendor } from '@muster/core/wearables/device-link';
import { runTransaction, type Executor } from '@muster/db/client';
import { vendorGrants } from '@muster/db/schema/wearables';
import { and, eq, type SQL } from 'drizzle-orm';
import { decryptText, encryptText } from '../lib/crypto';
import { getConnector, type WearablesContext } from './context';
import { tokensSchema, type Tokens } from './oauth';
import { hasVendorErrorCode } from './vendor-http';

export type Grant = typeof vendorGrants.$inferSelect;
export type VendorAccount = Pick<Grant, 'vendor' | 'vendorUserId'>;

/** The vendor refused the refresh token of `grant`, or the grant was deleted meanwhile. */
export class GrantEndedError extends Error {
  constructor(readonly grant: Grant) {
    super(`The ${grant.vendor} grant can no longer be refreshed.`);
  }
}

export function matchUserGrant(userId: string, vendor: Vendor) {
  return and(eq(vendorGrants.userId, userId), eq(vendorGrants.vendor, vendor));
}

export function matchVendorAccount({ vendor, vendorUserId }: VendorAccount) {
  return and(eq(vendorGrants.vendor, vendor), eq(vendorGrants.vendorUserId, vendorUserId));
}

/** Matches `grant` whatever its current tokens are. */
export function matchGrant(grant: Grant) {
  return and(eq(vendorGrants.userId, grant.userId), matchVendorAccount(grant));
}

export async function findGrant(executor: Executor, condition: SQL | undefined) {
  const [grant] = await executor.select().from(vendorGrants).where(condition);
  return grant;
}

export function encryptTokens({ tokenKey }: WearablesContext, tokens: Tokens): Promise<string> {
  return encryptText(JSON.stringify(tokens), tokenKey);
}

export async function decryptTokens({ tokenKey }: WearablesContext, encryptedTokens: string) {
  return tokensSchema.parse(JSON.parse(await decryptText(encryptedTokens, tokenKey)));
}

/**
 * A refresh token works once. The row lock lets one instance use it, and the others then read
 * its successor instead of refreshing again.
 */
function replaceAccessToken(context: WearablesContext, grant: Grant, staleAccessToken: string) {
  return runTransaction(context.db, async (tx) => {
    const [locked] = await tx.select().from(vendorGrants).where(matchGrant(grant)).for('update');
    if (!locked) throw new GrantEndedError(grant);
    const stored = await decryptTokens(context, locked.encryptedTokens);
    if (stored.accessToken !== staleAccessToken) return stored.accessToken;

    const { oauth } = getConnector(context, grant.vendor);
    const tokens = await oauth.refreshTokens(stored.refreshToken).catch((error: unknown) => {
      throw hasVendorErrorCode(error, 'invalid_grant') ? new GrantEndedError(locked) : error;
    });
    const encryptedTokens = await encryptTokens(context, tokens);
    await tx.update(vendorGrants).set({ encryptedTokens }).where(matchGrant(grant));
    return tokens.accessToken;
  });
}

/** Runs `operation` with a valid access token. After a 401 it runs once more, with a new one. */
export async function runWithAccessToken<Result>(
  context: WearablesContext,
  grant: Grant,
  operation: (accessToken: string) => Promise<Result>,
): Promise<Result> {
  const { accessToken, refreshAtMs } = await decryptTokens(context, grant.encryptedTokens);
  if (Date.now() < refreshAtMs) {
    try {
      return await operation(accessToken);
    } catch (error) {
      if (!hasVendorErrorCode(error, 'http_401')) throw error;
    }
  }
  return operation(await replaceAccessToken(context, grant, accessToken));
}
