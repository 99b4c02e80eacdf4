import {
  deleteMeEndpoint,
  exportAccountEndpoint,
  exportLogsEndpoint,
  getMeEndpoint,
  redeemReceiptEndpoint,
  updateMeEndpoint,
} from '@muster/core/accounts/endpoints';
import type { AccountDeletionHook, Dependencies, ServerModule } from '../lib/module';
import { defineRoute } from '../lib/route';
import { createAppleModule } from './apple/module';
import { createCodeMailJob } from './code-mail';
import { deleteAccount } from './deletion';
import { createEmailCodeRoutes } from './email-code-routes';
import { createExpiryJob } from './expiry';
import { exportAccountData } from './export/account-data';
import { exportLogsCsv } from './export/logs-csv';
import { updateProfile } from './profile';
import { redeemReceipt, type PurchaseVerifier } from './purchases';
import { createAccountLimiters } from './rate-limits';
import { createSignInRoutes } from './sign-in-routes';

export interface AccountPorts {
  /** Without one, every receipt is refused and only the back office grants access. */
  purchaseVerifier?: PurchaseVerifier;
}

export function createAccountsModule(
  dependencies: Dependencies,
  { purchaseVerifier }: AccountPorts,
  deletionHooks: readonly AccountDeletionHook[],
): ServerModule {
  const { db } = dependencies;
  const limiters = createAccountLimiters(dependencies);
  const apple = createAppleModule(dependencies, limiters);

  return {
    routes: [
      ...createSignInRoutes(dependencies, limiters),
      ...createEmailCodeRoutes(dependencies, limiters),
      ...apple.routes,
      defineRoute(getMeEndpoint, ({ user }) => user),
      defineRoute(updateMeEndpoint, ({ user, body }) => updateProfile(db, user.id, body)),
      defineRoute(deleteMeEndpoint, ({ user }) =>
        deleteAccount(db, user.id, [...deletionHooks, apple.onAccountDeletion]),
      ),
      defineRoute(redeemReceiptEndpoint, ({ user, body }) =>
        redeemReceipt(db, purchaseVerifier, user.id, body.receipt),
      ),
      defineRoute(exportAccountEndpoint, async ({ user }) => {
        await limiters.exports.consume(user.id);
        return exportAccountData(db, user);
      }),
      defineRoute(exportLogsEndpoint, async ({ user }) => {
        await limiters.exports.consume(user.id);
        return { csv: await exportLogsCsv(db, user.id) };
      }),
    ],
    jobs: [createCodeMailJob(dependencies), createExpiryJob(db), ...apple.jobs],
  };
}
