import { listMetricsEndpoint, listReadinessEndpoint } from '@muster/core/readiness/endpoints';
import type { Dependencies, ServerModule } from '../lib/module';
import { defineRoute } from '../lib/route';
import { listRecords } from '../sync/records';
import { createWriteRoute } from '../sync/write-route';
import { listReadiness } from './scores';

export function createReadinessModule({ db }: Dependencies): ServerModule {
  return {
    routes: [
      createWriteRoute(db, 'metrics'),
      createWriteRoute(db, 'metricExclusions'),
      defineRoute(listMetricsEndpoint, async ({ user, query }) => ({
        items: await listRecords(db, user.id, 'metrics', { range: query }),
      })),
      defineRoute(listReadinessEndpoint, async ({ user, query }) => ({
        items: await listReadiness(db, user, query),
      })),
    ],
  };
}
