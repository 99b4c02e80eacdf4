import { importFileEndpoint } from '@muster/core/imports/endpoints';
import type { Dependencies, ServerModule } from '../lib/module';
import { createRateLimiter } from '../lib/rate-limit';
import { defineRoute } from '../lib/route';
import { importFile } from './import-file';

export function createImportsModule({ db }: Dependencies): ServerModule {
  const rateLimiter = createRateLimiter(db, { name: 'import', maxCount: 60, windowSec: 3600 });
  return {
    routes: [
      defineRoute(importFileEndpoint, async ({ user, body }) => {
        await rateLimiter.consume(user.id);
        return importFile(db, user.id, body);
      }),
    ],
  };
}
