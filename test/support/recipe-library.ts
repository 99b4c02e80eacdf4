import type { Recipe } from '@muster/core/fuel/recipe';
import { runTransaction } from '@muster/db/client';
import { recipes } from '@muster/db/schema/recipes';
import { replaceContent } from '@muster/server/content/content-table';
import type { TestServer } from './server';

/** Makes `items` the server's recipes, as a content load would. */
export function replaceRecipes(server: TestServer, items: Recipe[]) {
  return runTransaction(server.db, (tx) => replaceContent(tx, recipes, items));
}
