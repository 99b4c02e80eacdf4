import { randomUUID } from 'node:crypto';
import type { Profile, Role } from '@muster/core/accounts/user';
import { addDays, type LocalDate } from '@muster/core/lib/dates';
import { enrollmentSchema } from '@muster/core/training/enrollment';
import { indexCurrentMaxes } from '@muster/core/training/max';
import type { Database } from '@muster/db/client';
import { users } from '@muster/db/schema/users';
import { createPasswordAccount } from '@muster/server/accounts/passwords';
import { findUserRow } from '@muster/server/accounts/users';
import { deleteRecords, listRecords, putRecords } from '@muster/server/sync/records';
import { runUserWrite, type UserWrite } from '@muster/server/sync/user-write';
import { eq } from 'drizzle-orm';
import type { SampleBand } from '../sample-metrics';
import { seedHistory } from './sample-history';

export const TEST_PASSWORD = 'muster test login';
const HISTORY_DAYS = 120;
const SQUAT_MAX_KG = 140;

export const SAMPLE_PROFILE: Profile = {
  displayName: 'Test Athlete',
  units: 'metric',
  sex: 'male',
  birthYear: 1996,
  heightCm: 180,
  weightKg: 80,
  goal: 'selection',
  daysPerWeek: 4,
};

interface TestLogin {
  email: string;
  displayName: string;
  band?: SampleBand;
  role?: Role;
  isLapsed?: boolean;
}

export const TEST_LOGINS: TestLogin[] = [
  { email: 'green@example.test', displayName: 'Green Athlete', band: 'green' },
  { email: 'amber@example.test', displayName: 'Amber Athlete', band: 'amber' },
  { email: 'red@example.test', displayName: 'Red Athlete', band: 'red' },
  { email: 'no-wearable@example.test', displayName: 'No-Wearable Athlete' },
  { email: 'lapsed@example.test', displayName: 'Lapsed Athlete', band: 'green', isLapsed: true },
  { email: 'coach@example.test', displayName: 'Team Coach', band: 'green', role: 'coach' },
];

/** Makes the first workout of the ruck program due on `today`. */
export async function seedEnrollment(write: UserWrite, today: LocalDate): Promise<void> {
  const previous = await listRecords(write.tx, write.userId, 'enrollments');
  await deleteRecords(
    write,
    'enrollments',
    previous.map(({ id }) => id),
  );

  const enrollment = enrollmentSchema.parse({
    id: randomUUID(),
    programId: 'twelve-mile-ruck',
    status: 'active',
    startDate: today,
    trainingWeekdays: [1, 2, 4, 6],
  });
  await putRecords(write, 'enrollments', [enrollment]);
}

export async function seedSquatMax(write: UserWrite, today: LocalDate): Promise<void> {
  const movementId = 'back-squat';
  const maxes = indexCurrentMaxes(await listRecords(write.tx, write.userId, 'maxes'));
  if (maxes.get(movementId)?.valueKg === SQUAT_MAX_KG) return;

  const savedAt = new Date().toISOString();
  await putRecords(write, 'maxes', [
    { id: randomUUID(), movementId, valueKg: SQUAT_MAX_KG, kind: 'tested', date: today, savedAt },
  ]);
}

async function ensureAccount(
  db: Database,
  { email, displayName, role }: TestLogin,
): Promise<string> {
  const existing = await findUserRow(db, email);
  if (existing) return existing.id;

  const userId = await createPasswordAccount(db, { email, password: TEST_PASSWORD });
  await db
    .update(users)
    .set({ ...SAMPLE_PROFILE, displayName, role, emailVerifiedAt: new Date() })
    .where(eq(users.id, userId));
  return userId;
}

/** Creates the test logins, or brings their history up to `today` and restarts their program. */
export async function seedTestLogins(db: Database, today: LocalDate): Promise<void> {
  for (const login of TEST_LOGINS) {
    const userId = await ensureAccount(db, login);
    await runUserWrite(db, userId, async (write) => {
      const paidUntil = new Date(addDays(today, login.isLapsed ? -3 : 365));
      await write.tx.update(users).set({ paidUntil }).where(eq(users.id, userId));
      await seedHistory(write, { today, dayCount: HISTORY_DAYS, band: login.band });
      await seedSquatMax(write, today);
      await seedEnrollment(write, today);
    });
  }
}
