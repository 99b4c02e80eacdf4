import type { User } from '@muster/core/accounts/user';
import type { Executor } from '@muster/db/client';
import { users } from '@muster/db/schema/users';
import { eq, sql } from 'drizzle-orm';
import { ApiError } from '../lib/errors';

/** The selection that `mapUser` takes. */
export const userColumns = {
  row: users,
  firstLogDate: sql<string | null>`(
    select min(date)::text from records where user_id = users.id and collection = 'logs')`,
};

interface UserSelection {
  row: typeof users.$inferSelect;
  firstLogDate: string | null;
}

export function mapUser({ row, firstLogDate }: UserSelection): User {
  return {
    id: row.id,
    email: row.email,
    emailVerified: row.emailVerifiedAt !== null,
    hasPassword: row.passwordHash !== null,
    role: row.role,
    displayName: row.displayName,
    units: row.units,
    sex: row.sex,
    birthYear: row.birthYear,
    heightCm: row.heightCm,
    weightKg: row.weightKg,
    goal: row.goal,
    daysPerWeek: row.daysPerWeek,
    subscriptionActive: row.paidUntil !== null && row.paidUntil > new Date(),
    paidUntil: row.paidUntil?.toISOString() ?? null,
    firstLogDate,
    createdAt: row.createdAt.toISOString(),
  };
}

export function createAccountDeletedError(): ApiError {
  return new ApiError('account_deleted', 'This account has been deleted.');
}

export async function getUser(executor: Executor, userId: string): Promise<User> {
  const [selection] = await executor.select(userColumns).from(users).where(eq(users.id, userId));
  if (!selection) throw createAccountDeletedError();
  return mapUser(selection);
}

export async function findUserRow(executor: Executor, email: string) {
  const [row] = await executor.select().from(users).where(eq(users.email, email));
  return row;
}
