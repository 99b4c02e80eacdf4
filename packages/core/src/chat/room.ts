import { z } from 'zod';
import { userSchema } from '../accounts/user';
import { createTextSchema, uuidSchema } from '../lib/schemas';
import { messageSchema, revisionSchema } from './message';

/** Counting stops here, which bounds the cost of listing rooms. */
export const MAX_UNREAD_COUNT = 100;

/** Omits the characters that are easily confused: 0, O, 1, I and L. */
export const JOIN_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const JOIN_CODE_LENGTH = 8;

export const personSchema = userSchema.pick({ id: true, displayName: true, role: true });
export type Person = z.infer<typeof personSchema>;

/** A room as one of its members sees it. */
export const roomSchema = z.object({
  id: uuidSchema,
  kind: z.enum(['team', 'direct']),
  /** For a direct room, the other member's name. */
  name: z.string(),
  memberIds: z.array(z.string()),
  /** The other member of a direct room. Null in a team, and after that account is deleted. */
  peer: personSchema.nullable(),
  isPeerBlocked: z.boolean(),
  /** Null unless the member is a coach and the team accepts new members. */
  joinCode: z.string().nullable(),
  revision: revisionSchema,
  readPosition: revisionSchema,
  unreadCount: z.int(),
  lastMessage: messageSchema.nullable(),
});
export type Room = z.infer<typeof roomSchema>;

export const newTeamSchema = z.object({
  name: createTextSchema(60).min(1, 'Enter a name for the team.'),
});

export const joinRequestSchema = z.object({
  joinCode: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
    .regex(
      new RegExp(`^[A-Z0-9]{${JOIN_CODE_LENGTH}}$`),
      `Enter the ${JOIN_CODE_LENGTH} letters and digits of the code.`,
    ),
});

/** `ABCDEFGH` is formatted as `ABCD-EFGH`. */
export function formatJoinCode(joinCode: string): string {
  const middleIndex = JOIN_CODE_LENGTH / 2;
  return `${joinCode.slice(0, middleIndex)}-${joinCode.slice(middleIndex)}`;
}
