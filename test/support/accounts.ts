import { randomUUID } from 'node:crypto';
import { formatLocalReceipt } from '@muster/dev/local-receipt';
import { TEST_PASSWORD } from '@muster/dev/server/seed';
import { setPaidUntil } from '@muster/server/accounts/subscriptions';
import { sendHttpRequest } from './http';
import type { TestServer } from './server';

export const NEW_PASSWORD = 'a different pass phrase';

export function createEmail() {
  return `${randomUUID()}@example.test`;
}

export function postAuth(server: { url: string }, path: string, body: object) {
  return sendHttpRequest('POST', `${server.url}/auth/${path}`, body);
}

export function signUp(server: { url: string }, email = createEmail()) {
  return postAuth(server, 'signup', { email, password: TEST_PASSWORD });
}

export function logIn(server: { url: string }, email: string, password = TEST_PASSWORD) {
  return postAuth(server, 'login', { email, password });
}

export function getMe(server: { url: string }, { accessToken }: { accessToken: string }) {
  return sendHttpRequest('GET', `${server.url}/me`, undefined, accessToken);
}

export function endSubscription(server: TestServer, { email }: { email: string }) {
  return setPaidUntil(server.db, [email], new Date());
}

/** A receipt that the dev server's purchase verifier accepts. */
export function createReceipt({ purchaseId = randomUUID(), paidUntil = '2098-01-01' } = {}) {
  return formatLocalReceipt({ purchaseId, paidUntil: new Date(paidUntil) });
}

/** Sends `count` requests at once, and returns how many replies had each status. */
export async function countStatuses(
  count: number,
  send: (index: number) => Promise<{ status: number }>,
) {
  const replies = await Promise.all(Array.from({ length: count }, (_, index) => send(index)));
  const counts: Record<number, number> = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
