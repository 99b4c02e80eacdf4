import { randomUUID } from 'node:crypto';
import { listRoomsEndpoint } from '@muster/core/chat/endpoints';
import { messages } from '@muster/db/schema/chat';
import { users } from '@muster/db/schema/users';
import { openChatSocket } from '@muster/mobile/adapters/chat-socket';
import {
  notificationPreferencesChanged,
  notificationSliceDefinition,
} from '@muster/mobile/features/account/notification-slice';
import { sendMessage, sendOutboxEntry } from '@muster/mobile/features/chat/actions/message-actions';
import { openDirectRoom } from '@muster/mobile/features/chat/actions/room-actions';
import {
  ensureThreadLoaded,
  openThread,
} from '@muster/mobile/features/chat/actions/thread-actions';
import { refreshRooms } from '@muster/mobile/features/chat/actions/updates';
import { chatFeature } from '@muster/mobile/features/chat/feature';
import { selectDirectRooms, selectUnreadCount } from '@muster/mobile/features/chat/selectors';
import {
  selectOutboxEntries,
  selectSendAttempt,
} from '@muster/mobile/features/chat/state/outbox-slice';
import { messagesShown, selectRooms } from '@muster/mobile/features/chat/state/rooms-slice';
import { selectIsConnected } from '@muster/mobile/features/chat/state/status-slice';
import { selectThreadView } from '@muster/mobile/features/chat/state/threads-slice';
import { readCredentials, writeCredentials } from '@muster/mobile/session/credentials';
import { selectServerUser } from '@muster/mobile/sync/status-slice';
import { setRole } from '@muster/server/accounts/roles';
import { deleteMessage, setMessagePinned } from '@muster/server/chat/moderation';
import { eq } from 'drizzle-orm';
import { describe, expect, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createImage } from '../support/chat';
import { test as chatTest } from '../support/chat-test';

// Node 20 has no global WebSocket.
vi.stubGlobal('WebSocket', WebSocket);

const POLL_OPTIONS = { timeout: 10_000, interval: 10 };

const test = chatTest.extend({
  /** Each flag stays set until the test clears it. */
  faults: async ({}, provide) => provide({ isSocketDown: false, dropsSendReply: false }),
  async phone({ openPhone, faults, team }, provide) {
    const ports = {
      push: { schedule: vi.fn() },
      photoLibrary: { readBytes: vi.fn(), clearCache: vi.fn(async () => {}) },
      openChatSocket: (url, { onOpen, onMessage, onClose }) =>
        openChatSocket(url, {
          onClose,
          onOpen: () => (faults.isSocketDown ? onClose() : onOpen()),
          onMessage: (json) =>
            faults.dropsSendReply && JSON.parse(json).message ? onClose() : onMessage(json),
        }),
    };
    const phone = await openPhone({
      ports,
      features: [{ slices: [notificationSliceDefinition] }, chatFeature],
    });
    await pollState(phone, selectRooms).toMatchObject([{ id: team.id }]);
    await provide(phone);
    expect(phone.recordedErrors).toEqual([]);
  },
});

function pollState(phone, selector) {
  return expect.poll(() => phone.select(selector), POLL_OPTIONS);
}

function pollTexts(phone, team) {
  return pollState(phone, (state) =>
    selectThreadView(state, team.id).thread.messages.map(({ text }) => text),
  );
}

function showThread(phone, team) {
  phone.dispatch(openThread(team.id));
  return phone.dispatch(ensureThreadLoaded(team.id));
}

function setOnline(phone, faults, isOnline) {
  faults.isSocketDown = !isOnline;
  phone.emit(isOnline ? 'online' : 'offline');
}

function createEntry(room, photo = null) {
  const photoId = photo ? randomUUID() : undefined;
  return { message: { id: randomUUID(), roomId: room.id, text: 'Hello', photoId }, photo };
}

function countStoredMessages(server, team) {
  return server.db.$count(messages, eq(messages.roomId, team.id));
}

describe('sending', () => {
  test('a retry after a lost reply posts once', async ({ server, phone, team, faults }) => {
    const entry = createEntry(team);
    faults.dropsSendReply = true;
    await phone.dispatch(sendMessage(entry));
    expect(phone.select(selectOutboxEntries)).toEqual([entry]);

    faults.dropsSendReply = false;
    await phone.dispatch(sendOutboxEntry(entry));
    expect(phone.select(selectOutboxEntries)).toEqual([]);
    expect(await countStoredMessages(server, team)).toBe(1);
  });

  test('catching up clears an entry whose reply was lost', async ({ phone, team, faults }) => {
    await showThread(phone, team);
    faults.dropsSendReply = true;
    await phone.dispatch(sendMessage(createEntry(team)));
    phone.emit('foreground');

    await pollTexts(phone, team).toEqual(['Hello']);
    expect(phone.select(selectOutboxEntries)).toEqual([]);
  });

  test('an unsent message survives a restart and is not resent', async ({
    server,
    phone,
    team,
    faults,
  }) => {
    const entry = createEntry(team);
    setOnline(phone, faults, false);
    await phone.dispatch(sendMessage(entry));
    await phone.relaunch();
    setOnline(phone, faults, true);
    await pollState(phone, selectIsConnected).toBe(true);

    expect(phone.select(selectOutboxEntries)).toEqual([entry]);
    expect(await countStoredMessages(server, team)).toBe(0);
  });

  test('a conversation whose only message is unsent is listed', async ({ phone, team, faults }) => {
    const room = await phone.dispatch(openDirectRoom(team.coach.id));
    expect(phone.select(selectDirectRooms)).toEqual([]);
    setOnline(phone, faults, false);

    await phone.dispatch(sendMessage(createEntry(room)));

    expect(phone.select(selectDirectRooms)).toMatchObject([{ id: room.id }]);
  });

  const photo = { uri: 'file:///photo.jpg', widthPx: 64, heightPx: 48 };

  test('a retry uses the earlier upload when the file is gone', async ({
    server,
    phone,
    team,
    faults,
  }) => {
    const entry = createEntry(team, photo);
    const bytes = await createImage().jpeg().toBuffer();
    phone.ports.photoLibrary.readBytes.mockResolvedValueOnce(bytes).mockResolvedValue(null);
    setOnline(phone, faults, false);
    phone.emit('online');
    await phone.dispatch(sendMessage(entry));
    expect(await countStoredMessages(server, team)).toBe(0);

    faults.isSocketDown = false;
    await phone.dispatch(sendOutboxEntry(entry));
    expect(await countStoredMessages(server, team)).toBe(1);
  });

  test('a photo that is gone before its upload must be chosen again', async ({ phone, team }) => {
    const entry = createEntry(team, photo);
    phone.ports.photoLibrary.readBytes.mockResolvedValue(null);
    await phone.dispatch(sendMessage(entry));

    const attempt = phone.select((state) => selectSendAttempt(state, entry.message.id));
    expect(attempt.errorMessage).toContain('Choose it again');
  });
});

describe('catching up', () => {
  test('a gap in the revisions is fetched', async ({ phone, team }) => {
    await showThread(phone, team);
    await team.insertHistory(2);
    await team.postMessage(team.coach, 'Live');

    await pollTexts(phone, team).toEqual(['Message 1', 'Message 2', 'Live']);
  });

  test('messages posted while the thread loads appear once, in order', async ({ phone, team }) => {
    const texts = Array.from({ length: 15 }, (_, index) => `Message ${index}`);
    const loading = showThread(phone, team);
    for (const text of texts) await team.postMessage(team.coach, text);
    await loading;

    await pollTexts(phone, team).toEqual(texts);
  });

  test('a pinned, quoted message deleted while offline disappears', async ({
    server,
    phone,
    team,
    faults,
  }) => {
    const { user: coach } = team.coach.session;
    const { id } = await team.postMessage(coach, 'Pinned');
    await setMessagePinned(server.db, coach, id, true);
    await team.postMessage(coach, 'Reply', { replyToId: id });
    await showThread(phone, team);
    setOnline(phone, faults, false);
    await deleteMessage(server.db, coach, id);
    setOnline(phone, faults, true);

    await pollState(phone, (state) => selectThreadView(state, team.id).thread).toMatchObject({
      messages: [{ text: 'Reply', quote: null }],
      pinnedMessages: [],
    });
  });

  test('a thread that is far behind is reloaded at its latest page', async ({ phone, team }) => {
    await showThread(phone, team);
    await team.insertHistory(500);
    phone.emit('foreground');

    await pollTexts(phone, team).toContainEqual('Message 500');
  });

  test('leaving on another phone removes the thread', async ({ athlete, phone, team }) => {
    await showThread(phone, team);
    await athlete.request('DELETE', `/rooms/${team.id}/membership`);
    await pollState(phone, (state) => selectThreadView(state, team.id)).toBeUndefined();
  });
});

test('a message after the last one shown stays unread', async ({ phone, team }) => {
  const { position } = await team.postMessage(team.coach, 'Shown');
  await team.postMessage(team.coach, 'Not shown');
  await pollState(phone, selectUnreadCount).toBe(2);
  phone.dispatch(messagesShown({ roomId: team.id, position }));

  await pollState(phone, selectUnreadCount).toBe(1);
});

describe('notices', () => {
  async function listNoticesForMessage(phone, team) {
    await team.postMessage(team.coach, 'Meet at six');
    await pollState(phone, selectUnreadCount).toBe(1);
    // Queued behind the message's event, so that the event has been fully handled.
    await phone.dispatch(refreshRooms());
    return phone.ports.push.schedule.mock.calls.flat();
  }

  test('a message outside the open thread raises one', async ({ phone, team }) => {
    expect(await listNoticesForMessage(phone, team)).toMatchObject([
      { title: 'Test Team', body: 'Test Coach: Meet at six', href: `/chat/${team.id}` },
    ]);
  });

  test('a message in the open thread raises none', async ({ phone, team }) => {
    await showThread(phone, team);
    expect(await listNoticesForMessage(phone, team)).toEqual([]);
  });

  test('a message in the open thread raises one in the background', async ({ phone, team }) => {
    await showThread(phone, team);
    phone.emit('background');
    expect(await listNoticesForMessage(phone, team)).toHaveLength(1);
  });

  test('the preference switches them off', async ({ phone, team }) => {
    phone.dispatch(notificationPreferencesChanged({ newMessages: false }));
    expect(await listNoticesForMessage(phone, team)).toEqual([]);
  });
});

describe('session', () => {
  test('the socket and concurrent requests share one token refresh', async ({ phone }) => {
    await phone.kill();
    await writeCredentials(phone.ports, {
      ...(await readCredentials(phone.ports)),
      accessToken: 'expired',
    });
    const fetchSpy = vi.spyOn(phone.ports, 'fetch');
    await phone.relaunch();
    await Promise.all(
      [1, 2, 3].map(() => phone.session.services.api.request(listRoomsEndpoint, {})),
    );
    await pollState(phone, selectIsConnected).toBe(true);

    expect(fetchSpy.mock.calls.filter(([url]) => url.endsWith('/auth/refresh'))).toHaveLength(1);
  });

  test('a newly appointed coach gets the join code', async ({ server, athlete, phone, team }) => {
    await setRole(server.db, athlete.email, 'coach');

    await phone.synchronize();

    await pollState(phone, selectRooms).toMatchObject([{ joinCode: team.joinCode }]);
  });

  test('a lapse reported by the socket shows the paywall', async ({
    server,
    athlete,
    phone,
    team,
  }) => {
    await server.db
      .update(users)
      .set({ paidUntil: new Date(0) })
      .where(eq(users.id, athlete.id));
    await phone.dispatch(sendMessage(createEntry(team)));
    expect(phone.select(selectServerUser).subscriptionActive).toBe(false);
  });

  test('signing out removes stored messages and cached photos', async ({ phone, team }) => {
    await team.postMessage(team.coach, 'Private text');
    await pollState(phone, selectUnreadCount).toBe(1);
    await phone.session.services.endSession('signed_out');

    expect([...phone.ports.storage.values.values()].join()).not.toContain('Private text');
    expect(phone.ports.photoLibrary.clearCache).toHaveBeenCalledOnce();
  });
});
