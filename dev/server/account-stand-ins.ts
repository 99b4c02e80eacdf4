import { appleCallbackEndpoint } from '@muster/core/accounts/apple-endpoints';
import type { AccountPorts } from '@muster/server/accounts/module';
import { parseLocalReceipt } from '../local-receipt';
import { startAppleStandIn } from './apple/server';
import { startMailCatcher } from './mail-catcher';

const ports: AccountPorts = {
  purchaseVerifier: { verify: async (receipt) => parseLocalReceipt(receipt) },
};

export async function startAccountStandIns(publicUrl: string) {
  const mailCatcher = await startMailCatcher();
  const apple = await startAppleStandIn(publicUrl + appleCallbackEndpoint.path);

  return {
    environment: { SMTP_URL: mailCatcher.url, ...apple.environment },
    ports,
    mailCatcher,
    apple,
    async stop() {
      await Promise.all([mailCatcher.stop(), apple.stop()]);
    },
  };
}
