import { getPhotoEndpoint } from '@muster/core/chat/endpoints';
import { uuidSchema } from '@muster/core/lib/schemas';
import { runTransaction, type Database, type Transaction } from '@muster/db/client';
import { messages, photos, roomMembers } from '@muster/db/schema/chat';
import dayjs from 'dayjs';
import { and, eq, isNotNull, or } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../lib/errors';
import { enqueueJob, handleJob, type JobHandler } from '../lib/jobs';
import { matchMember } from './membership';
import { encodePhoto } from './photo-encoding';

const SWEEP_PHOTO_JOB = { name: 'sweep_photo', payloadSchema: z.object({ photoId: uuidSchema }) };

export function getPhotoUrl(photoId: string): string {
  return getPhotoEndpoint.path.replace(':id', photoId);
}

/** A repeated `photoId` from the same uploader changes nothing. */
export async function storePhoto(
  db: Database,
  uploaderId: string,
  photoId: string,
  upload: Uint8Array,
): Promise<void> {
  const photo = { id: photoId, uploaderId, ...(await encodePhoto(upload)) };
  await runTransaction(db, async (tx) => {
    await tx.insert(photos).values(photo).onConflictDoNothing();
    const isOwnPhoto = and(eq(photos.id, photoId), eq(photos.uploaderId, uploaderId));
    if ((await tx.$count(photos, isOwnPhoto)) === 0) {
      throw new ApiError('unprocessable', '`id` belongs to another photo.');
    }
    const runAt = dayjs().add(1, 'day').toDate();
    const jobKey = `${SWEEP_PHOTO_JOB.name}:${photoId}`;
    await enqueueJob(tx, SWEEP_PHOTO_JOB, { photoId }, { runAt, jobKey });
  });
}

export async function getPhotoResponse(db: Database, userId: string, photoId: string) {
  const isAllowed = or(eq(photos.uploaderId, userId), isNotNull(roomMembers.userId));
  const [photo] = await db
    .select({ bytes: photos.bytes })
    .from(photos)
    .leftJoin(messages, eq(messages.photoId, photos.id))
    .leftJoin(roomMembers, matchMember(messages.roomId, userId))
    .where(and(eq(photos.id, photoId), isAllowed));
  if (!photo) throw new ApiError('not_found', 'That photo does not exist.');

  return new Response(photo.bytes, { headers: { 'Content-Type': 'image/jpeg' } });
}

/**
 * Returns undefined if the photo is missing or a message uses it. The row lock serialises
 * attaching the photo with sweeping it.
 */
export async function lockUnattachedPhoto(tx: Transaction, photoId: string) {
  const [photo] = await tx
    .select({ uploaderId: photos.uploaderId })
    .from(photos)
    .where(eq(photos.id, photoId))
    .for('update');
  const isAttached = (await tx.$count(messages, eq(messages.photoId, photoId))) > 0;
  return isAttached ? undefined : photo;
}

/** Deletes an upload that no message has used within a day. */
export function createPhotoSweepHandler(db: Database): JobHandler {
  return handleJob(SWEEP_PHOTO_JOB, ({ photoId }) =>
    runTransaction(db, async (tx) => {
      if (await lockUnattachedPhoto(tx, photoId)) {
        await tx.delete(photos).where(eq(photos.id, photoId));
      }
    }),
  );
}
