import type { Executor } from '@muster/db/client';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Dependencies } from '../lib/module';

const CHANNEL = 'muster_chat';
const RECONNECT_DELAY_MS = 500;
const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 30_000;

/** Holds ids and counters only: PostgreSQL limits a payload to 8,000 bytes. */
export type Notification =
  | { type: 'roomChanged'; roomId: string; revision: number }
  | { type: 'membershipChanged'; roomId: string; userId: string }
  | { type: 'roomRead'; roomId: string; userId: string; position: number };

/** Inside a transaction, the notification is delivered only if that transaction commits. */
export async function publishNotification(
  executor: Executor,
  notification: Notification,
): Promise<void> {
  await executor.execute(sql`select pg_notify(${CHANNEL}, ${JSON.stringify(notification)})`);
}

interface ListenerHandlers {
  onNotification: (notification: Notification) => void;
  /** Notifications published while the connection was down are lost. */
  onReconnect: () => void;
}

/** Holds one connection outside the pool, and reopens it whenever it ends. */
export function createNotificationListener(
  { settings, logger }: Dependencies,
  { onNotification, onReconnect }: ListenerHandlers,
) {
  let client: pg.Client | undefined;
  let reconnectTimeout: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function openConnection() {
    client = new pg.Client({
      connectionString: settings.DATABASE_URL,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    client.on('error', (err) => logger.warn({ err }, 'Chat listener connection lost'));
    client.on('notification', ({ payload }) => {
      if (payload) onNotification(JSON.parse(payload) as Notification);
    });
    client.once('end', () => {
      if (!isStopped)
        reconnectTimeout = setTimeout(() => void reopenConnection(), RECONNECT_DELAY_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  async function reopenConnection() {
    try {
      await openConnection();
      onReconnect();
    } catch (err) {
      logger.warn({ err }, 'Chat listener failed to reconnect');
      // The `end` event schedules the next attempt.
      await client?.end();
    }
  }

  return {
    start: openConnection,
    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimeout);
      await client?.end();
    },
  };
}
