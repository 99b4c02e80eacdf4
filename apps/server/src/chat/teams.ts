import { randomInt, randomUUID } from 'node:crypto';
import { canModerate, type Actor } from '@muster/core/chat/permissions';
import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from '@muster/core/chat/room';
import { runTransaction, type Database, type Transaction } from '@muster/db/client';
import { roomMembers, rooms } from '@muster/db/schema/chat';
import { and, eq, inArray } from 'drizzle-orm';
import { ApiError } from '../lib/errors';
import { getMemberRoom, type RoomRow } from './membership';
import { publishNotification } from './notifications';
import { listCoaches } from './people';

export function generateJoinCode(): string {
  return Array.from({ length: JOIN_CODE_LENGTH }, () =>
    JOIN_CODE_ALPHABET.charAt(randomInt(JOIN_CODE_ALPHABET.length)),
  ).join('');
}

export function requireModerator(actor: Actor): void {
  if (!canModerate(actor)) throw new ApiError('forbidden', 'Only a coach can do this.');
}

async function requireTeamMember(tx: Transaction, roomId: string, userId: string) {
  const room = await getMemberRoom(tx, roomId, userId);
  if (room.kind !== 'team') throw new ApiError('unprocessable', 'This conversation is not a team.');
}

/** Makes the phones of `userIds`, and of the team's coaches, fetch their rooms again. */
async function publishTeamChange(tx: Transaction, roomId: string, userIds: readonly string[] = []) {
  const coachIds = (await listCoaches(tx, roomId)).map(({ id }) => id);
  for (const userId of new Set([...userIds, ...coachIds])) {
    await publishNotification(tx, { type: 'membershipChanged', roomId, userId });
  }
}

/** A new member can read the history, and none of it counts as unread. */
export async function addTeamMembers(
  tx: Transaction,
  { id: roomId, revision }: Pick<RoomRow, 'id' | 'revision'>,
  userIds: readonly string[],
): Promise<void> {
  if (userIds.length === 0) return;
  const members = userIds.map((userId) => ({ roomId, userId, readPosition: revision }));
  await tx.insert(roomMembers).values(members).onConflictDoNothing();
  await publishTeamChange(tx, roomId, userIds);
}

export async function removeTeamMembers(
  tx: Transaction,
  roomId: string,
  userIds: readonly string[],
): Promise<void> {
  await tx
    .delete(roomMembers)
    .where(and(eq(roomMembers.roomId, roomId), inArray(roomMembers.userId, userIds)));
  await publishTeamChange(tx, roomId, userIds);
}

export function createTeam(db: Database, name: string, memberIds: readonly string[]) {
  return runTransaction(db, async (tx) => {
    const team = { id: randomUUID(), name, joinCode: generateJoinCode(), revision: 0 };
    await tx.insert(rooms).values({ ...team, kind: 'team' });
    await addTeamMembers(tx, team, memberIds);
    return team;
  });
}

/** Returns the id of the team's room. */
export function joinTeam(db: Database, userId: string, joinCode: string): Promise<string> {
  return runTransaction(db, async (tx) => {
    const [team] = await tx.select().from(rooms).where(eq(rooms.joinCode, joinCode));
    if (!team) throw new ApiError('not_found', 'No team has that code. Check it with your coach.');
    await addTeamMembers(tx, team, [userId]);
    return team.id;
  });
}

export function leaveTeam(db: Database, userId: string, roomId: string): Promise<void> {
  return runTransaction(db, async (tx) => {
    await requireTeamMember(tx, roomId, userId);
    await removeTeamMembers(tx, roomId, [userId]);
  });
}

/** A null `joinCode` revokes the current one without a replacement. */
export function setJoinCode(
  db: Database,
  actor: Actor,
  roomId: string,
  joinCode: string | null,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    await requireTeamMember(tx, roomId, actor.id);
    requireModerator(actor);
    await tx.update(rooms).set({ joinCode }).where(eq(rooms.id, roomId));
    await publishTeamChange(tx, roomId);
  });
}
