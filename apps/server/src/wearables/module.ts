import { vendorGrants } from '@muster/db/schema/wearables';
import { eq } from 'drizzle-orm';
import { deriveKey } from '../lib/crypto';
import type { Dependencies, ServerModule } from '../lib/module';
import { createWriteRoute } from '../sync/write-route';
import type { WearablesContext } from './context';
import { createGarminConnector } from './garmin/connector';
import { createRevocationHandler, revokeGrants } from './revocation';
import { createLinkRoutes } from './routes';
import { createNotificationQueue, createSyncHandlers } from './sync-jobs';
import { createWhoopConnector } from './whoop/connector';

/** Each returns null when its vendor's settings are absent. */
const CONNECTOR_FACTORIES = [createWhoopConnector, createGarminConnector];

export function createWearablesModule(dependencies: Dependencies): ServerModule {
  const { db, settings } = dependencies;
  const context: WearablesContext = {
    ...dependencies,
    connectors: CONNECTOR_FACTORIES.flatMap(
      (createConnector) => createConnector(dependencies) ?? [],
    ),
    tokenKey: deriveKey(settings.APP_SECRET, 'vendor tokens'),
  };
  const webhookRoutes = context.connectors.map((connector) =>
    connector.createWebhookRoute(createNotificationQueue(db, connector.vendor)),
  );

  return {
    routes: [
      createWriteRoute(db, 'activities'),
      createWriteRoute(db, 'activityDismissals'),
      ...createLinkRoutes(context),
      ...webhookRoutes,
    ],
    jobs: [...createSyncHandlers(context), createRevocationHandler(context)],
    onAccountDeletion: (tx, userId) => revokeGrants(tx, eq(vendorGrants.userId, userId)),
  };
}
