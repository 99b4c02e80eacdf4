import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, test as baseTest } from 'vitest';
import { createEmail, signUp } from '../support/accounts';
import { createAthlete } from '../support/athlete';
import { createLogVersion } from '../support/records';
import { startTestServer } from '../support/server';

const test = baseTest.extend({
  async server({}, provide) {
    const lines = [];
    const server = await startTestServer({
      environment: { LOG_LEVEL: 'debug' },
      logDestination: { write: (line) => lines.push(line) },
    });
    await provide({ ...server, readLog: () => lines.join('') });
    await server.stop();
  },
});

test('a database error that quotes the row is logged without its data or the token', async ({
  server,
}) => {
  const athlete = await createAthlete(server);
  await server.db.execute(sql`alter table log_versions add check ((data ->> 'notes')::int > 0)`);

  await athlete.request('PUT', `/logs/${randomUUID()}`, createLogVersion({ notes: 'Chest pain' }));

  expect(server.readLog()).toContain('Request failed');
  expect(server.readLog()).not.toContain('Chest pain');
  expect(server.readLog()).not.toContain(athlete.session.accessToken);
});

test('a sign-up outlives a mail failure, which is logged without the recipient', async ({
  server,
}) => {
  const email = createEmail();
  await server.accountStandIns.mailCatcher.stop();

  const { status } = await signUp(server, email);

  expect(status).toBe(201);
  await expect.poll(server.readLog, { timeout: 10_000 }).toContain('Job queue error');
  expect(server.readLog()).not.toContain(email);
});
