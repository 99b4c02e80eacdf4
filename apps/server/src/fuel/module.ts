import { getMealDayEndpoint, listRecipesEndpoint } from '@muster/core/fuel/endpoints';
import type { Dependencies, ServerModule } from '../lib/module';
import { defineRoute } from '../lib/route';
import { createWriteRoute } from '../sync/write-route';
import { getMealDay, listRecipes } from './queries';

export function createFuelModule({ db }: Dependencies): ServerModule {
  return {
    routes: [
      createWriteRoute(db, 'mealLogs'),
      createWriteRoute(db, 'macroTargets'),
      createWriteRoute(db, 'favorites'),
      createWriteRoute(db, 'mealPlanEntries'),
      createWriteRoute(db, 'shoppingItems'),
      defineRoute(listRecipesEndpoint, async () => ({ items: await listRecipes(db) })),
      defineRoute(getMealDayEndpoint, ({ user, params }) => getMealDay(db, user.id, params.date)),
    ],
  };
}
