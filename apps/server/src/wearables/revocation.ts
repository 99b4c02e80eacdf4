import { vendorSchema } from '@muster/core/wearables/device-link';
import type { Transaction } from '@muster/db/client';
import { vendorGrants } from '@muster/db/schema/wearables';
import type { SQL } from 'drizzle-orm';
import { z } from 'zod';
import { enqueueJob, handleJob, type JobHandler } from '../lib/jobs';
import { getConnector, type WearablesContext } from './context';
import { decryptTokens, encryptTokens, findGrant, matchVendorAccount } from './grants';
import { hasVendorErrorCode } from './vendor-http';

const revocationSchema = z.object({
  vendor: vendorSchema,
  vendorUserId: z.string(),
  encryptedTokens: z.string(),
});
type Revocation = z.infer<typeof revocationSchema>;

const revocationJob = { name: 'revoke_vendor_grant', payloadSchema: revocationSchema };

/** Deletes the matching grants. Their tokens move into jobs, which retry while a vendor is down. */
export async function revokeGrants(tx: Transaction, condition: SQL | undefined): Promise<void> {
  const { vendor, vendorUserId, encryptedTokens } = vendorGrants;
  const revocations = await tx
    .delete(vendorGrants)
    .where(condition)
    .returning({ vendor, vendorUserId, encryptedTokens });
  for (const revocation of revocations) await enqueueJob(tx, revocationJob, revocation);
}

async function revokeAtVendor(context: WearablesContext, revocation: Revocation) {
  // Revoking ends every token of the vendor account, including those of a newer link.
  if (await findGrant(context.db, matchVendorAccount(revocation))) return;

  const connector = getConnector(context, revocation.vendor);
  const tokens = await decryptTokens(context, revocation.encryptedTokens);
  if (Date.now() < tokens.refreshAtMs) return connector.revokeGrant(tokens.accessToken);

  // A retry of this job would hold a used refresh token, so the new pair gets a job of its own.
  const refreshed = await connector.oauth.refreshTokens(tokens.refreshToken);
  const encryptedTokens = await encryptTokens(context, refreshed);
  await enqueueJob(context.db, revocationJob, { ...revocation, encryptedTokens });
}

export function createRevocationHandler(context: WearablesContext): JobHandler {
  return handleJob(revocationJob, (revocation) =>
    revokeAtVendor(context, revocation).catch((error: unknown) => {
      const isAlreadyRevoked = hasVendorErrorCode(error, 'http_401', 'invalid_grant');
      if (!isAlreadyRevoked) throw error;
    }),
  );
}
