import { createEmail } from '@muster/test/accounts';
import { test as apiTest } from '@muster/test/api-test';
import { createAthlete } from '@muster/test/athlete';
import { Command } from 'commander';
import { expect, vi } from 'vitest';
import { addAccountCommands } from './commands';

const test = apiTest.extend({
  async runAdmin({ server }, provide) {
    vi.stubEnv('DATABASE_URL', server.databaseUrl);
    const consoleLog = vi.spyOn(console, 'log').mockReturnValue();
    await provide((commandLine: string) => {
      const program = new Command().exitOverride().configureOutput({ writeErr: vi.fn() });
      addAccountCommands(program);
      return program.parseAsync(commandLine.split(' '), { from: 'user' });
    });
    consoleLog.mockRestore();
    vi.unstubAllEnvs();
  },
});

test('a grant gives access through the end of its date', async ({ server, runAdmin }) => {
  const athlete = await createAthlete(server, { paidUntil: null });

  await runAdmin(`subscription grant ${athlete.email.toUpperCase()} --until 2090-06-30`);

  expect((await athlete.request('GET', '/me')).body).toMatchObject({
    subscriptionActive: true,
    paidUntil: '2090-06-30T23:59:59.999Z',
  });
});

test('a grant with a past date is refused instead of ending access', async ({
  athlete,
  runAdmin,
}) => {
  await expect(runAdmin(`subscription grant ${athlete.email} --until 2020-12-31`)).rejects.toThrow(
    'has passed',
  );

  expect((await athlete.request('GET', '/programs')).status).toBe(200);
});

test('ending a subscription closes gated routes at once', async ({ athlete, runAdmin }) => {
  await runAdmin(`subscription end ${athlete.email}`);

  expect((await athlete.request('GET', '/programs')).status).toBe(402);
});

test('one unknown address leaves every account unchanged', async ({ athlete, runAdmin }) => {
  const unknownEmail = createEmail();

  await expect(runAdmin(`subscription end ${athlete.email} ${unknownEmail}`)).rejects.toThrow(
    unknownEmail,
  );

  expect((await athlete.request('GET', '/programs')).status).toBe(200);
});

test('a verified address can be given a role', async ({ athlete, runAdmin }) => {
  await runAdmin(`user role ${athlete.email} coach`);

  expect((await athlete.request('GET', '/me')).body.role).toBe('coach');
});

test('an unverified address cannot be given a role', async ({ server, runAdmin }) => {
  const athlete = await createAthlete(server, { emailVerifiedAt: null });

  await expect(runAdmin(`user role ${athlete.email} coach`)).rejects.toThrow('is not verified');
});

test('an unknown role is refused with the valid ones', async ({ athlete, runAdmin }) => {
  await expect(runAdmin(`user role ${athlete.email} owner`)).rejects.toThrow(
    'athlete, coach, admin',
  );
});
