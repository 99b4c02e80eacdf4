import { fileURLToPath } from 'node:url';
import { runTransaction, type Database } from '@muster/db/client';
import { readMovements } from '../catalogue/movement-content';
import { readPrograms } from '../catalogue/program-content';
import { readRecipes } from '../fuel/recipe-content';
import { OperatorError } from '../lib/errors';
import { listContentFiles } from './content-file';

export const DEFAULT_CONTENT_DIRECTORY = fileURLToPath(
  new URL('../../../../content', import.meta.url),
);

/** A misnamed file would otherwise be skipped, and the item that it held archived. */
async function assertNoUnusedFiles(directory: string, usedFiles: ReadonlySet<string>) {
  const problems = (await listContentFiles(directory, /./))
    .filter((file) => !usedFiles.has(file))
    .map((file) => `${file}: Nothing uses this file. Correct its name or location, or delete it.`);
  if (problems.length > 0) throw new OperatorError(problems.join('\n'));
}

export async function readContent(directory = DEFAULT_CONTENT_DIRECTORY) {
  const movements = await readMovements(directory);
  const content = {
    movements,
    programs: await readPrograms(directory, movements.items),
    recipes: await readRecipes(directory),
  };
  const usedFiles = new Set(Object.values(content).flatMap((section) => section.files));
  await assertNoUnusedFiles(directory, usedFiles);
  return content;
}

/** Throws if a program fails a progression check that it does not waive. */
export function assertProgression({ programs }: Awaited<ReturnType<typeof readContent>>): void {
  const problems = programs.reviewed.flatMap((reviewed) => reviewed.problems);
  if (problems.length > 0) throw new OperatorError(problems.join('\n'));
}

/** Validates everything, then writes it in one transaction. Returns a line per change. */
export async function loadContent(db: Database, directory?: string): Promise<string[]> {
  const content = await readContent(directory);
  assertProgression(content);
  return runTransaction(db, async (tx) => {
    const changes: string[] = [];
    for (const section of Object.values(content)) changes.push(...(await section.save(tx)));
    return changes;
  });
}
