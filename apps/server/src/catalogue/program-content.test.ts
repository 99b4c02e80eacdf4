import { copyFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { programSchema } from '@muster/core/catalogue/program';
import { createContentCopy, readCatalogue } from '@muster/test/catalogue';
import { expect, test } from 'vitest';
import { parse } from 'yaml';
import { readPrograms } from './program-content';
import { formatProgramReport } from './program-report';

const { programs, movements, getProgram } = await readCatalogue();

test('every program matches the contract exactly', () => {
  for (const program of programs) expect(programSchema.parse(program)).toEqual(program);
});

test('every movement is used by a program', () => {
  const steps = programs
    .flatMap(({ workouts, recoveryWorkout }) => [...workouts, recoveryWorkout])
    .flatMap(({ blocks }) => blocks.flatMap((block) => block.steps));
  expect(new Set(steps.map(({ movementId }) => movementId))).toEqual(
    new Set(movements.map(({ id }) => id)),
  );
});

test.for([
  ['level: intermediate', 'levle: intermediate', 'levle: Unknown key'],
  ['movement: back-squat', 'movement: back-sqaut', 'Unknown movement "back-sqaut"'],
  ['- upper-warm-up', '- uper-warm-up', 'Unknown block "uper-warm-up"'],
  ['workout: easy-run', 'workout: eazy-run', 'Unknown workout "eazy-run"'],
  ['id: run-2,', 'id:  run-1,', 'Duplicate id "run-1"'],
  ['  upper:', '  easy-run:', 'the library also has a workout "easy-run"'],
  ['distance: 6 mi', 'distance: 6.0', 'distance: Expected a length'],
  ['rest: 150 s', 'rset: 150 s', 'rset: Unknown key'],
  ['bench: 70%', 'bnech: 70%', 'needs a value for "bench"'],
  ['bench: 70%', 'bench: 700%', 'bench: Too big'],
  ['notes: Alternate legs.', 'notes: Left, then right', 'put a value that has a comma in quotes'],
  ['reps: 10, rest: 60 s', 'reps: 10, zone: 2', 'Only a run, ruck, walk or climb takes this key'],
  ['reps: 10, rest: 60 s', 'reps: 10, ofMax: 50%', '"box-step-up" has no max'],
  ['distance: 4 mi, pack: 30 lb, zone: 4', 'distance: 4.0 mi', 'Give a zone'],
  ['category: endurance', 'title: Again', 'Map keys must be unique'],
  ['category: endurance', 'category: *kind', 'Unknown anchor "kind"'],
])('changing "%s" to "%s" is refused at its line', async ([original, replacement, cause]) => {
  const content = await createContentCopy();
  const line = await content.editProgram(original, replacement);

  const error = await readPrograms(content.directory, movements).catch((thrown) => thrown);

  const problem = error.message.split('\n').find((text) => text.includes(cause));
  expect(problem).toContain(`twelve-mile-ruck.yaml:${line}: `);
});

test('a failed progression check names the line of its day', async () => {
  const content = await createContentCopy();
  const line = await content.editProgram('easy-run, time: 40 min', 'easy-run, time: 50 min');

  const { reviewed } = await readPrograms(content.directory, movements);

  expect(reviewed[0].problems).toEqual([
    `${content.programFile}:${line}: weeks[1].days[1]: Week 2 fails the longest-run check. 50 min of running is more than 10% over the longest run of the last 30 days, 40 min.`,
  ]);
});

test('two files with one program id are refused', async () => {
  const { directory, programFile } = await createContentCopy();
  await copyFile(programFile, path.join(directory, 'programs/copy.yaml'));

  await expect(readPrograms(directory, movements)).rejects.toThrow(
    /ruck\.yaml:1: id: Duplicate id: .*copy\.yaml/,
  );
});

test.for([
  ['JSON', (text) => JSON.stringify(parse(text))],
  ['text with no-break spaces', (text) => text.replaceAll(': ', ':\u00a0')],
  ['CRLF with a byte-order mark', (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`],
])('a file saved as %s gives the same program', async ([, convert]) => {
  const { directory, programFile } = await createContentCopy();
  await writeFile(programFile, convert(await readFile(programFile, 'utf8')));

  expect((await readPrograms(directory, movements)).items).toEqual([
    getProgram('twelve-mile-ruck'),
  ]);
});

test('a file that is not UTF-8 is refused', async () => {
  const { directory, programFile } = await createContentCopy();
  await writeFile(programFile, 'title: Höhenmeter', 'latin1');

  await expect(readPrograms(directory, movements)).rejects.toThrow('is not UTF-8');
});

test('the report gives each week in the chosen units', async () => {
  const { reviewed } = await readPrograms((await createContentCopy()).directory, movements);

  const report = formatProgramReport(reviewed[0], 'imperial');

  expect(report).toContain('Long ruck mi  Pack lb');
  expect(report).toMatch(/^ +10 +peak .* 11 +35$/m);
});
