import type { Executor } from '@muster/db/client';
import { users } from '@muster/db/schema/users';
import { inArray } from 'drizzle-orm';
import { OperatorError } from '../lib/errors';

function assertNoProblems(problems: string[]): void {
  if (problems.length > 0)
    throw new OperatorError([...problems, 'Nothing was changed.'].join('\n'));
}

async function getUserRows(executor: Executor, addresses: string[]) {
  const emails = addresses.map((address) => address.trim().toLowerCase());
  const rows = await executor.select().from(users).where(inArray(users.email, emails));
  const knownEmails = new Set(rows.map(({ email }) => email));
  const unknownEmails = emails.filter((email) => !knownEmails.has(email));
  assertNoProblems(unknownEmails.map((email) => `No account for ${email}.`));
  return rows;
}

/** Ignores the case of `addresses`. Throws an `OperatorError` that names each unknown one. */
export async function getUserIds(executor: Executor, addresses: string[]): Promise<string[]> {
  return (await getUserRows(executor, addresses)).map(({ id }) => id);
}

/** Also refuses unverified addresses, because anyone can sign up with another person's address. */
export async function getVerifiedUserIds(
  executor: Executor,
  addresses: string[],
): Promise<string[]> {
  const rows = await getUserRows(executor, addresses);
  assertNoProblems(
    rows
      .filter(({ emailVerifiedAt }) => emailVerifiedAt === null)
      .map(({ email }) => `${email} is not verified. Its owner must confirm it in Profile.`),
  );
  return rows.map(({ id }) => id);
}
