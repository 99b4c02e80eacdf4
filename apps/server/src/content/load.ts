import { fileURLToPath } from 'node:url';
import { runTransaction, type Database } from '@muster/db/client';
import { readMovements } from '../catalogue/movement-content';
import { readPrograms } from '../catalogue/program-content';
import { readRecipes } from '../fuel/recipe-content';

export const DEFAULT_CONTENT_DIRECTORY = fileURLToPath(
  new URL('../../../../content', import.meta.url),
);

export async function readContent(directory = DEFAULT_CONTENT_DIRECTORY) {
  const movements = await readMovements(directory);
  return {
    movements,
    programs: await readPrograms(directory),
    recipes: await readRecipes(directory),
  };
}

/** Validates everything, then writes it in one transaction. Returns a line per change. */
export async function loadContent(db: Database, directory?: string): Promise<string[]> {
  const content = await readContent(directory);
  return runTransaction(db, async (tx) => {
    const changes: string[] = [];
    for (const section of Object.values(content)) changes.push(...(await section.save(tx)));
    return changes;
  });
}
