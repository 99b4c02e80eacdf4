import { randomUUID } from 'node:crypto';
import { cp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { test as apiTest } from '@muster/test/api-test';
import { createContentCopy } from '@muster/test/catalogue';
import { createLogVersion } from '@muster/test/records';
import { expect } from 'vitest';
import { loadContent } from './load';

const PROGRAM_PATH = '/programs/twelve-mile-ruck';

/** Each test starts with an unchanged copy of the content in the database. */
const test = apiTest.extend({
  async content({ server }, provide) {
    const content = await createContentCopy();
    await loadContent(server.db, content.directory);
    await provide({ ...content, load: () => loadContent(server.db, content.directory) });
  },
});

test('loading the same content again changes nothing', async ({ content }) => {
  expect(await content.load()).toEqual([]);
});

test('an edit is reported, and a running server serves it at once', async ({
  content,
  athlete,
}) => {
  await content.editProgram('title: Twelve-Mile Ruck', 'title: The Twelve');

  expect(await content.load()).toEqual(['programs: updated twelve-mile-ruck']);
  expect((await athlete.request('GET', PROGRAM_PATH)).body.title).toBe('The Twelve');
});

test('a day keeps its id when its workout changes', async ({ content, athlete }) => {
  await content.editProgram('id: run-1, workout: easy-run', 'id: run-1, workout: easy-walk');
  await content.load();

  const { body } = await athlete.request('GET', PROGRAM_PATH);

  expect(body.workouts[1]).toMatchObject({ id: 'twelve-mile-ruck-run-1', title: 'Easy walk' });
});

test('a failed progression check stores nothing', async ({ content, athlete }) => {
  await content.editProgram('title: Twelve-Mile Ruck', 'title: The Twelve');
  await content.editProgram('distance: 6 mi', 'distance: 16 mi');

  await expect(content.load()).rejects.toThrow('longest-ruck');
  expect((await athlete.request('GET', PROGRAM_PATH)).body.title).toBe('Twelve-Mile Ruck');
});

test('a removed program leaves the list but stays readable', async ({ content, athlete }) => {
  await rm(content.programFile);

  expect(await content.load()).toEqual(['programs: archived twelve-mile-ruck']);
  expect((await athlete.request('GET', '/programs')).body.items).toEqual([]);
  expect((await athlete.request('GET', PROGRAM_PATH)).status).toBe(200);
});

test('a misnamed file is refused instead of archiving its program', async ({ content }) => {
  await rename(content.programFile, `${content.programFile}.txt`);

  await expect(content.load()).rejects.toThrow(
    `${content.programFile}.txt: Nothing uses this file.`,
  );
});

test('files in a hidden directory are ignored', async ({ content }) => {
  await cp(content.programFile, path.join(content.directory, '.drafts/program.yaml'));

  expect(await content.load()).toEqual([]);
});

test('a log of a workout that was removed meanwhile is accepted', async ({ content, athlete }) => {
  await content.editProgram('id: run-1,', 'id: jog-1,');
  await content.load();

  const log = createLogVersion({ plannedWorkoutId: 'twelve-mile-ruck-run-1' });

  expect((await athlete.request('PUT', `/logs/${randomUUID()}`, log)).status).toBe(200);
});

test('a missing directory is named', async ({ server }) => {
  await expect(loadContent(server.db, 'no-such-directory')).rejects.toThrow(
    /^no-such-directory.*Cannot read this directory/,
  );
});
