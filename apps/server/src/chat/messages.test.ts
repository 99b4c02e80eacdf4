import { randomUUID } from 'node:crypto';
import { MESSAGE_PAGE_SIZE } from '@muster/core/chat/endpoints';
import { createImage, createTestTeam } from '@muster/test/chat';
import { test } from '@muster/test/chat-test';
import { describe, expect } from 'vitest';

async function getPage(user, team, query = '') {
  return (await user.request('GET', `/rooms/${team.id}/messages${query}`)).body;
}

async function getChanges(user, team, afterRevision) {
  return (await user.request('GET', `/rooms/${team.id}/changes?after=${afterRevision}`)).body;
}

async function getUnreadCount(user) {
  return (await user.request('GET', '/rooms')).body.items[0].unreadCount;
}

describe('sending', () => {
  test('a repeated id returns the stored message', async ({ athlete, team, athleteSocket }) => {
    const { message } = await athleteSocket.sendMessage(team.id);
    const repeat = await athleteSocket.sendMessage(team.id, { id: message.id });

    expect(repeat.message).toEqual(message);
    expect((await getPage(athlete, team)).items).toEqual([message]);
  });

  test('concurrent repeats post once', async ({ athlete, team }) => {
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => team.postMessage(athlete, 'Once', { id })));
    expect(await getPage(athlete, team)).toMatchObject({ revision: 1, items: [{ id }] });
  });

  test('a repeat does not restore a deleted message', async ({ athlete, team, coachSocket }) => {
    const { id } = await team.postMessage(athlete, 'Removed');
    await coachSocket.request({ type: 'message.delete', messageId: id });
    expect(await team.postMessage(athlete, 'Removed', { id })).toMatchObject({ deleted: true });
  });

  test("another sender's id is refused", async ({ team, athleteSocket }) => {
    const { id } = await team.postMessage(team.coach, 'Original');
    expect(await athleteSocket.sendMessage(team.id, { id })).toMatchObject({ status: 422 });
  });

  test.for([
    ['blank', ' \n '],
    ['over 2,000 characters', 'x'.repeat(2001)],
    ['not storable', 'a\0b'],
  ])('text that is %s is refused', async ([, text], { team, athleteSocket }) => {
    expect(await athleteSocket.sendMessage(team.id, { text })).toMatchObject({ status: 400 });
  });

  test('a reply cannot quote another room', async ({ server, team, athleteSocket }) => {
    const otherTeam = await createTestTeam(server, []);
    const { id: replyToId } = await otherTeam.postMessage(otherTeam.coach, 'Private');
    expect(await athleteSocket.sendMessage(team.id, { replyToId })).toMatchObject({ status: 422 });
  });

  test('more than 60 messages a minute are rate-limited', async ({ team, athleteSocket }) => {
    for (let index = 0; index < 60; index += 1) await athleteSocket.sendMessage(team.id);
    expect(await athleteSocket.sendMessage(team.id)).toMatchObject({ code: 'rate_limited' });
  });
});

describe('moderation', () => {
  test('every page lists the pinned messages', async ({ athlete, team, coachSocket }) => {
    const { id } = await team.postMessage(athlete, 'Worth keeping');
    await coachSocket.request({ type: 'message.pin', messageId: id, pinned: true });
    await team.insertHistory(MESSAGE_PAGE_SIZE);

    expect((await getPage(athlete, team)).pinnedItems).toMatchObject([{ id, pinned: true }]);
  });

  test.for(['message.pin', 'message.delete'])(
    "an athlete's %s on another's message is refused",
    async (type, { team, athleteSocket }) => {
      const { id: messageId } = await team.postMessage(team.coach, 'From the coach');
      const reply = await athleteSocket.request({ type, messageId, pinned: true });
      expect(reply).toMatchObject({ code: 'forbidden' });
    },
  );

  test.for(['message.pin', 'message.delete'])(
    "a coach's %s outside their rooms is refused",
    async (type, { server, coachSocket }) => {
      const otherTeam = await createTestTeam(server, []);
      const { id: messageId } = await otherTeam.postMessage(otherTeam.coach, 'Private');
      const reply = await coachSocket.request({ type, messageId, pinned: true });
      expect(reply).toMatchObject({ code: 'not_found' });
    },
  );

  test('deletion removes the text, pin, quote and photo', async ({
    athlete,
    team,
    coachSocket,
  }) => {
    const { body: photo } = await athlete.request(
      'POST',
      '/media',
      await createImage().png().toBuffer(),
    );
    const { id } = await team.postMessage(athlete, 'Caption', { photoId: photo.id });
    await team.postMessage(team.coach, 'Reply', { replyToId: id });
    await coachSocket.request({ type: 'message.pin', messageId: id, pinned: true });
    await coachSocket.request({ type: 'message.delete', messageId: id });

    expect(await getPage(athlete, team)).toMatchObject({
      items: [{ text: 'Reply', replyToId: id, quote: null }],
      pinnedItems: [],
    });
    expect((await athlete.request('GET', photo.url)).status).toBe(404);
  });
});

describe('history', () => {
  test('paging backwards returns every message once, in order', async ({ athlete, team }) => {
    await team.insertHistory(100);
    let page = await getPage(athlete, team);
    const items = page.items;
    while (page.hasOlder) {
      page = await getPage(athlete, team, `?before=${items[0].position}`);
      items.unshift(...page.items);
    }

    const expectedPositions = Array.from({ length: 100 }, (_, index) => index + 1);
    expect(items.map(({ position }) => position)).toEqual(expectedPositions);
  });

  test('a page around a position has messages on both sides', async ({ athlete, team }) => {
    await team.insertHistory(300);
    const page = await getPage(athlete, team, '?around=100');

    expect(page.items[MESSAGE_PAGE_SIZE].position).toBe(100);
    expect(page).toMatchObject({ hasOlder: true, hasNewer: true });
  });

  test('catch-up includes the tombstone of a deleted message', async ({
    athlete,
    team,
    athleteSocket,
  }) => {
    const { id, revision } = await team.postMessage(athlete, 'Mistake');
    await athleteSocket.request({ type: 'message.delete', messageId: id });

    const { items } = await getChanges(team.coach, team, revision);
    expect(items).toMatchObject([{ id, deleted: true, text: '' }]);
  });

  test('catch-up includes anonymous tombstones of a deleted account', async ({ athlete, team }) => {
    const { id, revision } = await team.postMessage(athlete, 'Mine');
    await athlete.request('DELETE', '/me');

    const { items } = await getChanges(team.coach, team, revision);
    expect(items).toMatchObject([{ id, deleted: true, text: '', senderId: null, senderName: '' }]);
  });

  test.for([
    ['far behind', 0],
    ['ahead of', 999],
  ])('catch-up is incomplete for a client %s the room', async ([, revision], { athlete, team }) => {
    await team.insertHistory(300);
    expect(await getChanges(athlete, team, revision)).toMatchObject({ isComplete: false });
  });
});

describe('unread counts', () => {
  test('own and deleted messages are not counted', async ({ athlete, team, coachSocket }) => {
    await team.postMessage(team.coach, 'Counted');
    await team.postMessage(athlete, 'Own');
    const { id: messageId } = await team.postMessage(team.coach, 'Deleted');
    await coachSocket.request({ type: 'message.delete', messageId });

    expect(await getUnreadCount(athlete)).toBe(1);
  });

  test('the highest read position wins', async ({ athlete, team, athleteSocket }) => {
    await team.insertHistory(5);
    await athleteSocket.request({ type: 'read', roomId: team.id, position: 4 });
    await athleteSocket.request({ type: 'read', roomId: team.id, position: 2 });

    expect(await getUnreadCount(athlete)).toBe(1);
  });

  test('a future message cannot be marked read', async ({ athlete, team, athleteSocket }) => {
    await athleteSocket.request({ type: 'read', roomId: team.id, position: 1000 });
    await team.insertHistory(2);

    expect(await getUnreadCount(athlete)).toBe(2);
  });
});
