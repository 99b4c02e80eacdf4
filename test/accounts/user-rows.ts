import { randomUUID } from 'node:crypto';
import { issueEmailCode } from '@muster/server/accounts/email-codes';
import { sql } from 'drizzle-orm';
import { createReceipt } from '../support/accounts';
import { signInWithApple } from '../support/apple';
import { createAthlete, getToday, seedTraining } from '../support/athlete';
import { createImage, createTestTeam } from '../support/chat';
import { createLogVersion } from '../support/records';
import type { TestServer } from '../support/server';
import { linkVendor } from '../support/vendors';

/** The user's rows in each table that has a foreign key to `users`, by PostgreSQL's catalogue. */
export async function selectUserRows({ db }: TestServer, userId: string) {
  const { rows: references } = await db.execute(sql`
    select conrelid::regclass::text as table, attname as column
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
    where confrelid = 'users'::regclass`);

  const rowsByTable = {};
  for (const { table, column } of [{ table: 'users', column: 'id' }, ...references]) {
    const { rows } = await db.execute(sql`
      select * from ${sql.identifier(table)} as stored
      where ${sql.identifier(column)} = ${userId} order by stored::text`);
    rowsByTable[table] = [...(rowsByTable[table] ?? []), ...rows];
  }
  return rowsByTable;
}

/** Creates an athlete with a row in every such table. `privateText` is in a log and a message. */
export async function createAthleteWithData(server: TestServer) {
  const privateText = `Private ${randomUUID()}`;
  const athlete = await createAthlete(server);
  const team = await createTestTeam(server, [athlete]);
  const logId = randomUUID();
  const receipt = createReceipt();
  const hrvMs = 61.375;

  await seedTraining(server, athlete, { dayCount: 7 });
  await athlete.request('PUT', `/logs/${logId}`, createLogVersion({ title: privateText }));
  await athlete.request('PUT', '/metrics', {
    writeId: randomUUID(),
    items: [{ date: getToday(), source: 'manual', hrvMs }],
  });
  await athlete.request('POST', '/me/purchases', { receipt });
  await issueEmailCode(server.dependencies, athlete.id, 'reset_password');
  await signInWithApple(server, athlete.email);
  await linkVendor(server, athlete, 'whoop');
  await athlete.request('POST', '/device-links/garmin/authorizations', { platform: 'native' });

  const photo = (await athlete.request('POST', '/media', await createImage().png().toBuffer()))
    .body;
  await team.postMessage(athlete, privateText, { photoId: photo.id });
  const directRoom = (await athlete.request('POST', '/direct-rooms', { userId: team.coach.id }))
    .body;
  return { ...athlete, privateText, hrvMs, receipt, team, logId, photo, directRoom };
}
