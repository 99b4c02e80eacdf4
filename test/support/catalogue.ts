import { cp, mkdtemp, readFile, readdir, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readMovements } from '@muster/server/catalogue/movement-content';
import { readPrograms } from '@muster/server/catalogue/program-content';
import { DEFAULT_CONTENT_DIRECTORY } from '@muster/server/content/load';
import { onTestFinished } from 'vitest';

const PROGRAM_FILE = 'programs/twelve-mile-ruck.yaml';

/** The shipped programs and movements, without a database. */
export async function readCatalogue() {
  const { items: movements } = await readMovements(DEFAULT_CONTENT_DIRECTORY);
  const { items: programs } = await readPrograms(DEFAULT_CONTENT_DIRECTORY, movements);
  return {
    programs,
    movements,
    movementsById: new Map(movements.map((movement) => [movement.id, movement])),
    getProgram: (id: string) => programs.find((program) => program.id === id),
  };
}

/** A content directory whose one program can be edited. It is removed when the test ends. */
export async function createContentCopy() {
  const directory = await mkdtemp(path.join(tmpdir(), 'muster-content-'));
  onTestFinished(() => rm(directory, { recursive: true }));

  for (const name of await readdir(DEFAULT_CONTENT_DIRECTORY)) {
    if (name === 'programs') continue;
    await symlink(path.join(DEFAULT_CONTENT_DIRECTORY, name), path.join(directory, name));
  }
  for (const name of ['programs/library', PROGRAM_FILE]) {
    await cp(path.join(DEFAULT_CONTENT_DIRECTORY, name), path.join(directory, name), {
      recursive: true,
    });
  }

  const programFile = path.join(directory, PROGRAM_FILE);
  return {
    directory,
    programFile,
    /** Replaces the first occurrence of `original`, and returns its line number. */
    async editProgram(original: string, replacement: string) {
      const text = await readFile(programFile, 'utf8');
      if (!text.includes(original)) throw new Error(`${PROGRAM_FILE} has no "${original}".`);
      await writeFile(programFile, text.replace(original, replacement));
      return text.slice(0, text.indexOf(original)).split('\n').length;
    },
  };
}
