import type { Transaction } from '@muster/db/client';
import { rooms } from '@muster/db/schema/chat';
import { eq } from 'drizzle-orm';
import type { RoomRow } from './membership';
import { publishNotification } from './notifications';

/**
 * Returns the room's next revision and announces it to every instance on commit. `tx` must hold
 * the row lock of `lockedRoom`, which makes revisions visible in order.
 */
export async function incrementRevision(tx: Transaction, lockedRoom: RoomRow): Promise<number> {
  const revision = lockedRoom.revision + 1;
  await tx.update(rooms).set({ revision }).where(eq(rooms.id, lockedRoom.id));
  await publishNotification(tx, { type: 'roomChanged', roomId: lockedRoom.id, revision });
  return revision;
}
