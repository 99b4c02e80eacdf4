import { randomUUID } from 'node:crypto';
import { LOCAL_DATE_FORMAT } from '@muster/core/lib/dates';
import { users } from '@muster/db/schema/users';
import type { SampleBand } from '@muster/dev/sample-metrics';
import { seedHistory } from '@muster/dev/server/sample-history';
import {
  SAMPLE_PROFILE,
  TEST_PASSWORD,
  seedEnrollment,
  seedSquatMax,
} from '@muster/dev/server/seed';
import { createPasswordAccount } from '@muster/server/accounts/passwords';
import { createSessionService } from '@muster/server/accounts/sessions';
import { runUserWrite } from '@muster/server/sync/user-write';
import dayjs from 'dayjs';
import { eq } from 'drizzle-orm';
import { sendHttpRequest } from './http';
import type { TestServer } from './server';

export const FIVE_YEARS_IN_DAYS = 1826;

export function getToday() {
  return dayjs().format(LOCAL_DATE_FORMAT);
}

/** Creates a subscribed, onboarded athlete with no records. `columns` overrides the user's row. */
export async function createAthlete(
  server: TestServer,
  columns: Partial<typeof users.$inferInsert> = {},
) {
  const credentials = { email: `${randomUUID()}@example.test`, password: TEST_PASSWORD };
  const id = await createPasswordAccount(server.db, credentials);
  await server.db
    .update(users)
    .set({
      ...SAMPLE_PROFILE,
      paidUntil: new Date('2099-01-01'),
      emailVerifiedAt: new Date(),
      ...columns,
    })
    .where(eq(users.id, id));

  const startSession = () => createSessionService(server.dependencies).start(id);
  const session = await startSession();
  return {
    id,
    ...credentials,
    session,
    startSession,
    request: (method: string, path: string, body?: unknown) =>
      sendHttpRequest(method, server.url + path, body, session.accessToken),
  };
}

export type Athlete = Awaited<ReturnType<typeof createAthlete>>;

interface TrainingOptions {
  today?: string;
  /** Days of sample logs, and of wearable data when `band` is set. */
  dayCount?: number;
  band?: SampleBand;
}

/** Gives the athlete a 140 kg squat max and the first workout of the ruck program, due today. */
export function seedTraining(server: TestServer, athlete: Athlete, options: TrainingOptions = {}) {
  const { today = getToday(), band, dayCount = band ? 60 : 0 } = options;
  return runUserWrite(server.db, athlete.id, async (write) => {
    await seedHistory(write, { today, dayCount, band });
    await seedSquatMax(write, today);
    await seedEnrollment(write, today);
  });
}
