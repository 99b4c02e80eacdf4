import { createAthlete } from '@muster/test/athlete';
import { createTestTeam } from '@muster/test/chat';
import { test } from '@muster/test/chat-test';
import { Command } from 'commander';
import { afterEach, expect, vi } from 'vitest';
import { addTeamCommands } from './commands';

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

/** Returns what the command printed. */
async function runTeamCommand(server, ...args) {
  vi.stubEnv('DATABASE_URL', server.databaseUrl);
  const log = vi.spyOn(console, 'log').mockReturnValue();
  const program = new Command();
  addTeamCommands(program);
  await program.parseAsync(['team', ...args], { from: 'user' });
  return log.mock.lastCall[0];
}

async function listRoomNames(user) {
  return (await user.request('GET', '/rooms')).body.items.map(({ name }) => name);
}

test('create prints a join code that works', async ({ server, athlete }) => {
  const output = await runTeamCommand(server, 'create', 'Alpha');
  await athlete.request('POST', '/memberships', { joinCode: output.match(/Join code: (.+)/)[1] });
  expect(await listRoomNames(athlete)).toEqual(['Alpha']);
});

test('add finds the team by name and the address in any case', async ({ server, athlete }) => {
  await runTeamCommand(server, 'create', 'Bravo');
  await runTeamCommand(server, 'add', 'Bravo', athlete.email.toUpperCase());
  expect(await listRoomNames(athlete)).toEqual(['Bravo']);
});

test('add changes nothing if one address is unverified', async ({ server, team }) => {
  const verified = await createAthlete(server);
  const unverified = await createAthlete(server, { emailVerifiedAt: null });

  const command = runTeamCommand(server, 'add', team.id, verified.email, unverified.email);
  await expect(command).rejects.toThrow(`${unverified.email} is not verified`);
  expect(await listRoomNames(verified)).toEqual([]);
});

test('an ambiguous team name is refused', async ({ server, athlete }) => {
  await createTestTeam(server, [], 'Charlie');
  await createTestTeam(server, [], 'Charlie');
  await expect(runTeamCommand(server, 'add', 'Charlie', athlete.email)).rejects.toThrow(
    'Several teams',
  );
});

test('remove ends the membership', async ({ server, athlete, team }) => {
  await runTeamCommand(server, 'remove', team.id, athlete.email);
  expect(await listRoomNames(athlete)).toEqual([]);
});

test('list shows the id, member count and name', async ({ server, team }) => {
  expect(await runTeamCommand(server, 'list')).toMatch(
    new RegExp(`${team.id}.+2 members\tTest Team`),
  );
});
