import path from 'node:path';
import type { Movement } from '@muster/core/catalogue/movement';
import type { Program } from '@muster/core/catalogue/program';
import { reviewProgression, type Review } from '@muster/core/catalogue/progression/review';
import { programs } from '@muster/db/schema/catalogue';
import {
  createIdRegistry,
  listContentFiles,
  openContentFile,
  type ContentFile,
} from '../content/content-file';
import type { ContentSection } from '../content/content-section';
import { replaceContent } from '../content/content-table';
import { listLibraryFiles, readLibrary, type Library } from './program-format/library';
import { parseProgramFile } from './program-format/program-file';

/** Matches only the directory's own files, which leaves out `library/`. */
const PROGRAM_FILE_PATTERN = /^[^/\\]+\.(ya?ml|json)$/i;

export interface ReviewedProgram {
  program: Program;
  review: Review;
  /** One line for each failed progression check and each waiver that is not needed. */
  problems: string[];
}

function listProgressionProblems(file: ContentFile, { failures, waivers }: Review): string[] {
  return [
    ...failures.map(({ check, week, day, message }) => {
      const keyPath = ['weeks', week - 1, ...(day === undefined ? [] : ['days', day - 1])];
      return file.formatProblem(keyPath, `Week ${week} fails the ${check} check. ${message}`);
    }),
    ...waivers.flatMap(({ check, isUsed }, index) =>
      isUsed ? [] : file.formatProblem(['waivers', index], `Unused waiver of the ${check} check.`),
    ),
  ];
}

/** Throws at the first malformed file. Progression problems are returned beside the totals. */
export async function readPrograms(
  directory: string,
  movements: readonly Movement[],
): Promise<ContentSection<Program> & { reviewed: ReviewedProgram[] }> {
  const programsDirectory = path.join(directory, 'programs');
  const libraryDirectory = path.join(programsDirectory, 'library');
  const programFiles = await listContentFiles(programsDirectory, PROGRAM_FILE_PATTERN);
  const movementsById = new Map(movements.map((movement) => [movement.id, movement]));
  const registerId = createIdRegistry();
  const reviewed: ReviewedProgram[] = [];
  let library: Library | undefined;

  for (const filePath of programFiles) {
    library ??= await readLibrary(libraryDirectory, movementsById);
    const file = await openContentFile(filePath);
    const { program, waivers } = parseProgramFile(file, library);
    registerId(file, program.id);

    const review = reviewProgression(program, waivers, movementsById);
    reviewed.push({ program, review, problems: listProgressionProblems(file, review) });
  }

  const items = reviewed.map(({ program }) => program);
  const files = [...programFiles, ...listLibraryFiles(libraryDirectory)];
  return { items, files, reviewed, save: (tx) => replaceContent(tx, programs, items) };
}
