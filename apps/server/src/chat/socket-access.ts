import type { Actor } from '@muster/core/chat/permissions';
import { defineStatement, type Executor } from '@muster/db/client';
import { roomMembers } from '@muster/db/schema/chat';
import { sessions } from '@muster/db/schema/sessions';
import { users } from '@muster/db/schema/users';
import { and, eq, sql } from 'drizzle-orm';
import { createSessionEndedError } from '../accounts/authentication';
import { ApiError } from '../lib/errors';

const IS_SUBSCRIBED = sql<boolean | null>`${users.paidUntil} > now()`;

const selectSessionActor = defineStatement((executor) =>
  executor
    .select({ id: users.id, role: users.role, isSubscribed: IS_SUBSCRIBED })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('select_session_actor'),
);

function selectSubscribedSessions(executor: Executor) {
  return executor
    .select({ id: sessions.id })
    .from(sessions)
    .innerJoin(users, and(eq(users.id, sessions.userId), IS_SUBSCRIBED));
}

/** A socket outlives its access token, so each event is authorised by the session's current state. */
export async function authorizeSession(executor: Executor, sessionId: string): Promise<Actor> {
  const [actor] = await selectSessionActor(executor).execute({ sessionId });
  if (!actor) throw createSessionEndedError();
  if (!actor.isSubscribed) {
    throw new ApiError('subscription_required', 'Chat needs an active subscription.');
  }
  return actor;
}

/** The sessions that may read the room at this moment. */
export async function listRoomSessionIds(executor: Executor, roomId: string): Promise<string[]> {
  const rows = await selectSubscribedSessions(executor)
    .innerJoin(roomMembers, eq(roomMembers.userId, users.id))
    .where(eq(roomMembers.roomId, roomId));
  return rows.map(({ id }) => id);
}

export async function listUserSessionIds(executor: Executor, userId: string): Promise<string[]> {
  const rows = await selectSubscribedSessions(executor).where(eq(users.id, userId));
  return rows.map(({ id }) => id);
}
