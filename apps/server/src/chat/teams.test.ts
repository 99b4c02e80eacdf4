import { formatJoinCode } from '@muster/core/chat/room';
import { createAthlete } from '@muster/test/athlete';
import { test } from '@muster/test/chat-test';
import { expect } from 'vitest';

async function listRooms(user) {
  return (await user.request('GET', '/rooms')).body.items;
}

function joinTeam(user, joinCode) {
  return user.request('POST', '/memberships', { joinCode });
}

test('a coach creates a team and receives its join code', async ({ server }) => {
  const coach = await createAthlete(server, { role: 'coach' });
  const { body } = await coach.request('POST', '/rooms', { name: ' Hill Crew ' });

  expect(await listRooms(coach)).toMatchObject([
    { id: body.id, kind: 'team', name: 'Hill Crew', peer: null, joinCode: expect.any(String) },
  ]);
});

test('an athlete cannot create a team', async ({ athlete }) => {
  expect((await athlete.request('POST', '/rooms', { name: 'Hill Crew' })).status).toBe(403);
});

test('an athlete is not given the join code', async ({ athlete, team }) => {
  expect(await listRooms(athlete)).toMatchObject([{ id: team.id, joinCode: null }]);
});

test('an athlete cannot replace the join code', async ({ athlete, team }) => {
  expect((await athlete.request('POST', `/rooms/${team.id}/join-code`)).status).toBe(403);
});

test('a join code is accepted in lower case with its hyphen', async ({ server, team }) => {
  const newcomer = await createAthlete(server);
  const { body } = await joinTeam(newcomer, formatJoinCode(team.joinCode).toLowerCase());
  expect(body).toEqual({ id: team.id });
});

test('messages from before joining are not unread', async ({ server, team }) => {
  await team.insertHistory(3);
  const newcomer = await createAthlete(server);
  await joinTeam(newcomer, team.joinCode);

  expect(await listRooms(newcomer)).toMatchObject([
    { unreadCount: 0, lastMessage: { text: 'Message 3' } },
  ]);
});

test.for(['POST', 'DELETE'])(
  '%s on the join code invalidates it',
  async (method, { server, team }) => {
    await team.coach.request(method, `/rooms/${team.id}/join-code`);
    expect((await joinTeam(await createAthlete(server), team.joinCode)).status).toBe(404);
  },
);

test('repeated wrong join codes are rate-limited', async ({ athlete }) => {
  for (let attempt = 0; attempt < 10; attempt += 1) await joinTeam(athlete, 'AAAAAAAA');
  expect((await joinTeam(athlete, 'AAAAAAAA')).status).toBe(429);
});

test.for(['messages', 'members', 'changes?after=0'])(
  'a member who left cannot read /rooms/:id/%s',
  async (resource, { athlete, team }) => {
    await athlete.request('DELETE', `/rooms/${team.id}/membership`);
    expect((await athlete.request('GET', `/rooms/${team.id}/${resource}`)).status).toBe(404);
  },
);

test('members are listed by name and role only, coaches first', async ({ athlete, team }) => {
  expect((await athlete.request('GET', `/rooms/${team.id}/members`)).body.items).toEqual([
    { id: team.coach.id, displayName: 'Test Coach', role: 'coach' },
    { id: athlete.id, displayName: 'Test Athlete', role: 'athlete' },
  ]);
});
