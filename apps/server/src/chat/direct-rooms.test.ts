import { createAthlete } from '@muster/test/athlete';
import { test as chatTest } from '@muster/test/chat-test';
import { expect } from 'vitest';

function openDirectRoom(user, peer) {
  return user.request('POST', '/direct-rooms', { userId: peer.id });
}

function setBlock(user, roomId, isPeerBlocked) {
  return user.request('PUT', `/rooms/${roomId}/block`, { isPeerBlocked });
}

const test = chatTest.extend({
  roomId: async ({ athlete, team }, provide) =>
    provide((await openDirectRoom(athlete, team.coach)).body.id),
});

test('two people who open a direct room concurrently get the same one', async ({
  athlete,
  team,
}) => {
  const [first, second] = await Promise.all([
    openDirectRoom(athlete, team.coach),
    openDirectRoom(team.coach, athlete),
  ]);
  expect(first.status).toBe(200);
  expect(second.body).toEqual(first.body);
});

test('a direct room is named after the other member', async ({ athlete, roomId }) => {
  const { body } = await athlete.request('GET', '/rooms');
  expect(body.items.find(({ id }) => id === roomId)).toMatchObject({
    name: 'Test Coach',
    peer: { role: 'coach' },
  });
});

test('teammates exclude the user and people in other teams', async ({ athlete, team }) => {
  const { body } = await athlete.request('GET', '/teammates');
  expect(body.items.map(({ id }) => id)).toEqual([team.coach.id]);
});

test('a direct room cannot be opened without a shared team', async ({ server, athlete }) => {
  expect((await openDirectRoom(athlete, await createAthlete(server))).status).toBe(404);
});

test('direct messages stop when the last shared team is left', async ({
  athlete,
  team,
  coachSocket,
  roomId,
}) => {
  await athlete.request('DELETE', `/rooms/${team.id}/membership`);
  expect(await coachSocket.sendMessage(roomId)).toMatchObject({ code: 'forbidden' });
});

test('a blocked person cannot send a direct message', async ({ athlete, coachSocket, roomId }) => {
  await setBlock(athlete, roomId, true);
  expect(await coachSocket.sendMessage(roomId)).toMatchObject({ code: 'forbidden' });
});

test('a blocked person cannot lift the block', async ({ athlete, team, coachSocket, roomId }) => {
  await setBlock(athlete, roomId, true);
  await setBlock(team.coach, roomId, false);
  expect(await coachSocket.sendMessage(roomId)).toMatchObject({ code: 'forbidden' });
});

test('unblocking allows direct messages again', async ({ athlete, coachSocket, roomId }) => {
  await setBlock(athlete, roomId, true);
  await setBlock(athlete, roomId, false);
  expect(await coachSocket.sendMessage(roomId)).toMatchObject({ type: 'ack' });
});

test("deleting an account keeps the other member's direct messages", async ({
  athlete,
  team,
  coachSocket,
  roomId,
}) => {
  await coachSocket.sendMessage(roomId, { text: 'From the coach' });
  await athlete.request('DELETE', '/me');

  const { body } = await team.coach.request('GET', '/rooms');
  expect(body.items.find(({ id }) => id === roomId)).toMatchObject({
    name: 'Deleted account',
    peer: null,
    lastMessage: { text: 'From the coach' },
  });
});
