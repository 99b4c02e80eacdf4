import { MAX_MESSAGE_LENGTH } from '@muster/core/chat/message';
import { users } from '@muster/db/schema/users';
import { connectSocket, startSecondInstance } from '@muster/test/chat';
import { test } from '@muster/test/chat-test';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, vi } from 'vitest';

const POLL_OPTIONS = { timeout: 10_000, interval: 10 };

function listMessageEvents(socket) {
  return socket.events.filter(({ type }) => type.startsWith('message.'));
}

function pollMessageEvents(socket) {
  return expect.poll(() => listMessageEvents(socket), POLL_OPTIONS);
}

function updateUser(server, user, columns) {
  return server.db.update(users).set(columns).where(eq(users.id, user.id));
}

test.for([
  ['an event before auth', { type: 'ping' }],
  ['an invalid token', { type: 'auth', accessToken: 'invalid' }],
])('%s closes the socket', async ([, event], { server }) => {
  const socket = await connectSocket(server);
  expect(await socket.request(event)).toMatchObject({ type: 'error', code: 'unauthenticated' });
  expect(await socket.closed).toBe(1008);
});

test.for(['{', 'null', '{"type":"unknown"}'])(
  'the malformed frame %s draws an error and leaves the socket open',
  async (frame, { athleteSocket }) => {
    athleteSocket.webSocket.send(frame);
    expect(await athleteSocket.request({ type: 'ping' })).toMatchObject({ type: 'ack' });
    expect(athleteSocket.events).toMatchObject([{ type: 'error', code: 'invalid_request' }]);
  },
);

test('a request without an upgrade is refused', async ({ athlete }) => {
  expect((await athlete.request('GET', '/socket')).status).toBe(400);
});

test("join answers with the room's revision", async ({ team, athleteSocket }) => {
  await team.insertHistory(3);
  expect(await athleteSocket.request({ type: 'join', roomId: team.id })).toMatchObject({
    revision: 3,
  });
});

test('the longest message reaches another instance', async ({
  server,
  athlete,
  team,
  coachSocket,
}) => {
  const secondInstance = await startSecondInstance(server);
  onTestFinished(() => secondInstance.stop());
  const socket = await connectSocket(secondInstance, athlete.session.accessToken);
  // JSON escapes each of these characters to 6 bytes, which exceeds a notification's payload.
  const text = '\u0001'.repeat(MAX_MESSAGE_LENGTH);
  await coachSocket.sendMessage(team.id, { text });

  await pollMessageEvents(socket).toMatchObject([{ type: 'message.new', message: { text } }]);
});

test('concurrent messages are delivered in revision order', async ({ team, athleteSocket }) => {
  const revisions = Array.from({ length: 20 }, (_, index) => index + 1);
  await Promise.all(revisions.map(() => team.postMessage(team.coach, 'Concurrent')));

  await pollMessageEvents(athleteSocket).toMatchObject(
    revisions.map((revision) => ({ message: { revision } })),
  );
});

test.for(['message.pin', 'message.delete'])(
  '%s is broadcast',
  async (type, { team, athleteSocket, coachSocket }) => {
    const { id } = await team.postMessage(team.coach, 'Target');
    await pollMessageEvents(athleteSocket).toHaveLength(1);
    await coachSocket.request({ type, messageId: id, pinned: true });

    await pollMessageEvents(athleteSocket).toMatchObject([{}, { type, message: { id } }]);
  },
);

test("read reaches the user's other phone", async ({ server, athlete, team, athleteSocket }) => {
  const otherSocket = await connectSocket(server, (await athlete.startSession()).accessToken);
  await team.insertHistory(2);
  const event = { type: 'read', roomId: team.id, position: 2 };
  await athleteSocket.request(event);

  await expect.poll(() => otherSocket.events, POLL_OPTIONS).toContainEqual(event);
});

describe.for([
  {
    change: 'leaves the team',
    expectedCode: 'not_found',
    revokeAccess: ({ athlete, team }) => athlete.request('DELETE', `/rooms/${team.id}/membership`),
  },
  {
    change: 'lapses',
    expectedCode: 'subscription_required',
    revokeAccess: ({ server, athlete }) => updateUser(server, athlete, { paidUntil: new Date(0) }),
  },
  {
    change: 'signs out',
    expectedCode: 'unauthenticated',
    revokeAccess: ({ athlete }) =>
      athlete.request('POST', '/auth/logout', { refreshToken: athlete.session.refreshToken }),
  },
])('a member who $change with an open socket', ({ revokeAccess, expectedCode }) => {
  test('receives no further message', async ({
    server,
    athlete,
    team,
    athleteSocket,
    coachSocket,
  }) => {
    await revokeAccess({ server, athlete, team });
    await coachSocket.sendMessage(team.id);
    await pollMessageEvents(coachSocket).toHaveLength(1);
    // The reply follows anything that the fan-out wrote to this socket.
    await athleteSocket.request({ type: 'ping' });

    expect(listMessageEvents(athleteSocket)).toEqual([]);
  });

  test('cannot send', async ({ server, athlete, team, athleteSocket }) => {
    await revokeAccess({ server, athlete, team });
    expect(await athleteSocket.sendMessage(team.id)).toMatchObject({ code: expectedCode });
  });
});

test('a demoted coach cannot moderate on an open socket', async ({
  server,
  athlete,
  team,
  coachSocket,
}) => {
  const { id: messageId } = await team.postMessage(athlete, 'Stays');
  await updateUser(server, team.coach, { role: 'athlete' });

  const reply = await coachSocket.request({ type: 'message.delete', messageId });
  expect(reply).toMatchObject({ code: 'forbidden' });
});

test('after every database connection is cut, sockets refresh and delivery resumes', async ({
  server,
  team,
  athleteSocket,
}) => {
  await team.postMessage(team.coach, 'Before');
  await pollMessageEvents(athleteSocket).toHaveLength(1);
  athleteSocket.events.length = 0;
  server.dependencies.logger.level = 'silent';

  await server.db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
  await expect.poll(() => athleteSocket.events, POLL_OPTIONS).toEqual([{ type: 'refresh' }]);
  await vi.waitFor(() => team.postMessage(team.coach, 'After'), POLL_OPTIONS);

  await pollMessageEvents(athleteSocket).toMatchObject([{ message: { text: 'After' } }]);
});
