import { randomUUID } from 'node:crypto';
import { createReceipt, endSubscription } from '@muster/test/accounts';
import { test as apiTest } from '@muster/test/api-test';
import { createAthlete } from '@muster/test/athlete';
import { startSecondInstance } from '@muster/test/chat';
import { sendHttpRequest } from '@muster/test/http';
import { expect } from 'vitest';

const test = apiTest.extend({
  athlete: async ({ server }, provide) => provide(await createAthlete(server, { paidUntil: null })),
});

const sendReceipt = (athlete, receipt: string) =>
  athlete.request('POST', '/me/purchases', { receipt });
const fetchUser = async (athlete) => (await athlete.request('GET', '/me')).body;

test('a verified receipt activates the subscription', async ({ athlete }) => {
  await sendReceipt(athlete, createReceipt());

  expect(await fetchUser(athlete)).toMatchObject({ subscriptionActive: true });
});

test('a receipt that the verifier rejects is refused', async ({ athlete }) => {
  expect((await sendReceipt(athlete, 'not a receipt')).status).toBe(422);
});

test('an expired receipt gives no access', async ({ athlete }) => {
  await sendReceipt(athlete, createReceipt({ paidUntil: '2020-01-01' }));

  expect(await fetchUser(athlete)).toMatchObject({ subscriptionActive: false });
});

test('a renewal extends the same purchase', async ({ athlete }) => {
  const purchaseId = randomUUID();
  await sendReceipt(athlete, createReceipt({ purchaseId, paidUntil: '2090-01-01' }));

  await sendReceipt(athlete, createReceipt({ purchaseId, paidUntil: '2091-01-01' }));

  expect((await fetchUser(athlete)).paidUntil).toMatch(/^2091-01-01/);
});

test('a purchase does not shorten a longer grant', async ({ server }) => {
  const athlete = await createAthlete(server, { paidUntil: new Date('2095-01-01') });

  await sendReceipt(athlete, createReceipt({ paidUntil: '2090-01-01' }));

  expect((await fetchUser(athlete)).paidUntil).toMatch(/^2095-01-01/);
});

test("a purchase and its renewals stay with the buyer's account", async ({ server, athlete }) => {
  const purchaseId = randomUUID();
  await sendReceipt(
    await createAthlete(server),
    createReceipt({ purchaseId, paidUntil: '2090-01-01' }),
  );

  const reply = await sendReceipt(athlete, createReceipt({ purchaseId, paidUntil: '2091-01-01' }));

  expect(reply.status).toBe(403);
  expect(await fetchUser(athlete)).toMatchObject({ subscriptionActive: false });
});

test('repeating a receipt does not undo an end by the back office', async ({ server, athlete }) => {
  const receipt = createReceipt();
  await sendReceipt(athlete, receipt);
  await endSubscription(server, athlete);

  await sendReceipt(athlete, receipt);

  expect(await fetchUser(athlete)).toMatchObject({ subscriptionActive: false });
});

test('a server without a verifier refuses every receipt', async ({
  server,
  athlete,
  onTestFinished,
}) => {
  const instance = await startSecondInstance(server, { purchaseVerifier: undefined });
  onTestFinished(() => instance.stop());

  const reply = await sendHttpRequest(
    'POST',
    `${instance.url}/me/purchases`,
    { receipt: createReceipt() },
    athlete.session.accessToken,
  );

  expect(reply.status).toBe(422);
});

test('PATCH /me ignores every field outside the profile', async ({ athlete }) => {
  const user = await fetchUser(athlete);

  await athlete.request('PATCH', '/me', {
    ...user,
    subscriptionActive: true,
    paidUntil: '2099-01-01T00:00:00Z',
    role: 'admin',
    email: 'coach@example.test',
    weightKg: 82,
  });

  expect(await fetchUser(athlete)).toEqual({ ...user, weightKg: 82 });
});
