import { SOURCE_NAMES } from '@muster/core/readiness/metric';
import type { Vendor } from '@muster/core/wearables/device-link';
import { linkCallbackEndpoint } from '@muster/core/wearables/endpoints';
import type { Database } from '@muster/db/client';
import { vendorAuthorizations, vendorGrants } from '@muster/db/schema/wearables';
import { and, eq, gt } from 'drizzle-orm';
import { createRandomToken, hashSha256 } from '../lib/crypto';
import { ApiError } from '../lib/errors';
import { putRecords } from '../sync/records';
import { runUserWrite } from '../sync/user-write';
import { getConnector, type WearablesContext } from './context';
import { encryptTokens, findGrant, matchUserGrant, matchVendorAccount, type Grant } from './grants';
import { markRevoked } from './link-status';
import { revokeGrants } from './revocation';
import { enqueueBackfill } from './sync-jobs';

const AUTHORIZATION_LIFETIME_MS = 15 * 60 * 1000;

type LinkKey = Pick<Grant, 'userId' | 'vendor'>;

function getRedirectUri({ settings }: WearablesContext, vendor: Vendor): string {
  return settings.PUBLIC_URL + linkCallbackEndpoint.path.replace(':vendor', vendor);
}

function matchPendingState(vendor: Vendor, state: string) {
  return and(
    eq(vendorAuthorizations.vendor, vendor),
    eq(vendorAuthorizations.stateHash, hashSha256(state)),
    gt(vendorAuthorizations.expiresAt, new Date()),
  );
}

export function describeExpiredAuthorization(vendor: Vendor): string {
  return `This ${SOURCE_NAMES[vendor]} sign-in has expired. Connect again from Devices in Muster.`;
}

/** Replaces the user's earlier flow for this vendor, and returns the vendor's consent URL. */
export async function beginAuthorization(
  context: WearablesContext,
  { userId, vendor }: LinkKey,
  returnUrl: string,
): Promise<string> {
  const { oauth } = getConnector(context, vendor);
  const state = createRandomToken();
  const codeVerifier = createRandomToken();
  const expiresAt = new Date(Date.now() + AUTHORIZATION_LIFETIME_MS);
  const flow = { stateHash: hashSha256(state), codeVerifier, returnUrl, expiresAt };

  await context.db
    .insert(vendorAuthorizations)
    .values({ userId, vendor, ...flow })
    .onConflictDoUpdate({
      target: [vendorAuthorizations.userId, vendorAuthorizations.vendor],
      set: flow,
    });
  const redirectUri = getRedirectUri(context, vendor);
  return oauth.buildAuthorizationUrl(state, { redirectUri, codeVerifier });
}

export async function findReturnUrl(db: Database, vendor: Vendor, state: string) {
  const [flow] = await db
    .select()
    .from(vendorAuthorizations)
    .where(matchPendingState(vendor, state));
  return flow?.returnUrl;
}

async function storeGrant(db: Database, grant: Grant): Promise<void> {
  const { userId, vendor, vendorUserId } = grant;
  // A vendor account feeds one Muster account: the last one to prove that it owns it.
  const previousGrant = await findGrant(db, matchVendorAccount(grant));
  if (previousGrant && previousGrant.userId !== userId) await markRevoked(db, previousGrant);

  await runUserWrite(db, userId, async (write) => {
    await revokeGrants(write.tx, matchUserGrant(userId, vendor));
    await write.tx.insert(vendorGrants).values(grant);
    await putRecords(write, 'deviceLinks', [
      { source: vendor, status: 'connected', lastSyncAt: null },
    ]);
    await enqueueBackfill(write.tx, { vendor, vendorUserId });
  });
}

/**
 * The browser's callback links nothing. The app returns the code with its bearer token, so a
 * consent URL that was forwarded to someone else cannot attach their wearable to the sender.
 */
export async function completeAuthorization(
  context: WearablesContext,
  { userId, vendor }: LinkKey,
  { state, code }: { state: string; code: string },
): Promise<void> {
  const connector = getConnector(context, vendor);
  const [flow] = await context.db
    .delete(vendorAuthorizations)
    .where(and(matchPendingState(vendor, state), eq(vendorAuthorizations.userId, userId)))
    .returning();
  if (!flow) throw new ApiError('not_found', describeExpiredAuthorization(vendor));

  const tokens = await connector.oauth.exchangeCode(code, {
    redirectUri: getRedirectUri(context, vendor),
    codeVerifier: flow.codeVerifier,
  });
  await storeGrant(context.db, {
    userId,
    vendor,
    vendorUserId: await connector.fetchVendorUserId(tokens.accessToken),
    encryptedTokens: await encryptTokens(context, tokens),
  });
}
