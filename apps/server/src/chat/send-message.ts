import type { Message, NewMessage } from '@muster/core/chat/message';
import { runTransaction, type Database, type Transaction } from '@muster/db/client';
import { messages } from '@muster/db/schema/chat';
import { and, eq } from 'drizzle-orm';
import { ApiError } from '../lib/errors';
import { requireReachablePeer } from './direct-rooms';
import { lockMemberRoom } from './membership';
import { getMessage } from './message-queries';
import { lockUnattachedPhoto } from './photos';
import { incrementRevision } from './revisions';

async function isRepeat(tx: Transaction, senderId: string, { id, roomId }: NewMessage) {
  const [stored] = await tx.select().from(messages).where(eq(messages.id, id));
  if (!stored) return false;
  if (stored.roomId === roomId && (stored.deleted || stored.senderId === senderId)) return true;
  throw new ApiError('unprocessable', '`id` belongs to another message.');
}

async function requireMessageInRoom(tx: Transaction, messageId: string, roomId: string) {
  const condition = and(eq(messages.id, messageId), eq(messages.roomId, roomId));
  if ((await tx.$count(messages, condition)) === 0) {
    throw new ApiError('unprocessable', 'The message you replied to is not in this conversation.');
  }
}

/** A repeated `id` changes nothing and returns the stored message. */
export function sendMessage(db: Database, senderId: string, message: NewMessage): Promise<Message> {
  const { id, roomId, replyToId, photoId } = message;

  return runTransaction(db, async (tx) => {
    const room = await lockMemberRoom(tx, roomId, senderId);
    if (await isRepeat(tx, senderId, message)) return getMessage(tx, id);

    if (room.kind === 'direct') await requireReachablePeer(tx, roomId, senderId);
    if (replyToId) await requireMessageInRoom(tx, replyToId, roomId);
    if (photoId && (await lockUnattachedPhoto(tx, photoId))?.uploaderId !== senderId) {
      throw new ApiError('unprocessable', 'That photo is no longer available. Choose it again.');
    }

    const revision = await incrementRevision(tx, room);
    await tx.insert(messages).values({ ...message, senderId, position: revision, revision });
    return getMessage(tx, id);
  });
}
