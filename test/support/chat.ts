import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { startDevServer } from '@muster/dev/server/dev-server';
import { sendMessage } from '@muster/server/chat/send-message';
import { createTeam } from '@muster/server/chat/teams';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { WebSocket } from 'ws';
import { createAthlete, type Athlete } from './athlete';
import { getFreePort, type TestServer } from './server';

/** Creates a team of a new coach and `members`. */
export async function createTestTeam(server: TestServer, members: Athlete[], name = 'Test Team') {
  const coach = await createAthlete(server, { role: 'coach', displayName: 'Test Coach' });
  const memberIds = [coach, ...members].map(({ id }) => id);
  const { id: roomId, joinCode } = await createTeam(server.db, name, memberIds);

  return {
    id: roomId,
    joinCode,
    coach,
    postMessage: (sender: Athlete, text: string, fields = {}) =>
      sendMessage(server.db, sender.id, { id: randomUUID(), roomId, text, ...fields }),
    /** Stores "Message <position>" from the coach `count` times, without notifying any socket. */
    async insertHistory(count: number) {
      await server.db.execute(sql`
        with room as (
          update rooms set revision = revision + ${count} where id = ${roomId} returning *)
        insert into messages (id, room_id, position, revision, sender_id, text)
        select gen_random_uuid(), room.id, n, n, ${coach.id}, 'Message ' || n
        from room, generate_series(room.revision - ${count} + 1, room.revision) n`);
    },
  };
}

/** Starts another server instance on the database of `server`. */
export async function startSecondInstance(server: TestServer, options = {}) {
  return startDevServer({ ...options, databaseUrl: server.databaseUrl, port: await getFreePort() });
}

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** A bare protocol client. It authenticates first if `accessToken` is given. */
export async function connectSocket(server: { url: string }, accessToken?: string) {
  const webSocket = new WebSocket(`${server.url.replace('http', 'ws')}/socket`);
  const resolversByRequestId = new Map();
  const client = {
    webSocket,
    /** Every received event that is not a reply to `request`. */
    events: [],
    closed: new Promise((resolve) => webSocket.once('close', resolve)),
    request: (event: object) =>
      new Promise((resolve) => {
        const requestId = resolversByRequestId.size;
        resolversByRequestId.set(requestId, resolve);
        webSocket.send(JSON.stringify({ ...event, requestId }));
      }),
    sendMessage: (roomId: string, fields = {}) =>
      client.request({
        type: 'message.send',
        message: { id: randomUUID(), roomId, text: 'Hello', ...fields },
      }),
  };
  webSocket.on('message', (frame: Buffer) => {
    const event = JSON.parse(frame.toString());
    if (event.requestId === undefined) client.events.push(event);
    else resolversByRequestId.get(event.requestId)(event);
  });

  await once(webSocket, 'open');
  if (accessToken) await client.request({ type: 'auth', accessToken });
  return client;
}
