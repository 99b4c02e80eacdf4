import { createTestTeam } from '@muster/test/chat';
import { test } from '@muster/test/chat-test';
import { expect } from 'vitest';

async function searchMessages(user, query) {
  return (await user.request('GET', `/search?${new URLSearchParams(query)}`)).body.items;
}

async function searchTexts(user, q) {
  return (await searchMessages(user, { q })).map(({ text }) => text);
}

test('finds parts of words in any case, newest first', async ({ athlete, team }) => {
  for (const text of ['What ruck weight?', 'Rest day', 'RUCKING at six']) {
    await team.postMessage(team.coach, text);
  }
  expect(await searchTexts(athlete, 'ruck')).toEqual(['RUCKING at six', 'What ruck weight?']);
});

test.for([
  ['75%', 'Squat at 75%', 'Squat 75 kg'],
  ['a_b', 'Plan a_b', 'Plan a-b'],
  ['a\\b', 'Plan a\\b', 'Plan ab'],
])('matches %s literally', async ([q, matchingText, otherText], { athlete, team }) => {
  await team.postMessage(team.coach, matchingText);
  await team.postMessage(team.coach, otherText);
  expect(await searchTexts(athlete, q)).toEqual([matchingText]);
});

test('newer matches in other rooms neither appear nor hide a result', async ({
  server,
  athlete,
  team,
}) => {
  await team.postMessage(team.coach, 'Our message');
  const otherTeam = await createTestTeam(server, []);
  await otherTeam.insertHistory(100);

  expect(await searchTexts(athlete, 'message')).toEqual(['Our message']);
});

test('skips deleted messages', async ({ athlete, team, athleteSocket }) => {
  const { id: messageId } = await team.postMessage(athlete, 'Wrong ruck weight');
  await athleteSocket.request({ type: 'message.delete', messageId });
  expect(await searchTexts(athlete, 'ruck')).toEqual([]);
});

test('finds a match that is thousands of messages old', async ({ athlete, team }) => {
  await team.postMessage(team.coach, 'Old ruck');
  await team.insertHistory(10_000);
  await team.postMessage(team.coach, 'New ruck');

  expect(await searchTexts(athlete, 'ruck')).toEqual(['New ruck', 'Old ruck']);
});

test("finds a small room's match that is older than a large room's messages", async ({
  server,
  athlete,
  team,
}) => {
  await team.postMessage(team.coach, 'Old ruck');
  const largeTeam = await createTestTeam(server, [athlete]);
  await largeTeam.insertHistory(10_000);

  expect(await searchTexts(athlete, 'ruck')).toEqual(['Old ruck']);
});

test('a user without rooms finds nothing', async ({ athlete }) => {
  expect(await searchTexts(athlete, 'ruck')).toEqual([]);
});

test('paging returns every match of several rooms once', async ({ server, athlete, team }) => {
  const otherTeam = await createTestTeam(server, [athlete]);
  for (const room of [team, otherTeam, team]) await room.insertHistory(35);

  const ids = [];
  let page = await searchMessages(athlete, { q: 'message' });
  while (page.length > 0) {
    ids.push(...page.map(({ id }) => id));
    page = await searchMessages(athlete, { q: 'message', beforeId: ids.at(-1) });
  }
  expect([ids.length, new Set(ids).size]).toEqual([105, 105]);
});
