import type { Dependencies, ServerModule } from '../lib/module';
import { createWriteRoute } from '../sync/write-route';

export function createFuelModule({ db }: Dependencies): ServerModule {
  return { routes: [createWriteRoute(db, 'mealLogs'), createWriteRoute(db, 'macroTargets')] };
}
