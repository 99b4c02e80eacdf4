import { z } from 'zod';
import { uuidSchema } from '../lib/schemas';
import { messageSchema, newMessageSchema, revisionSchema } from './message';

/** A client sends `ping` at this interval. The server closes a socket that stays silent. */
export const HEARTBEAT_INTERVAL_MS = 25_000;

const readEventSchema = z.object({
  type: z.literal('read'),
  roomId: uuidSchema,
  /** The position of the last message shown. */
  position: revisionSchema,
});

/** `auth` must be the first event on a socket. */
export const clientEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), accessToken: z.string() }),
  z.object({ type: z.literal('ping') }),
  z.object({ type: z.literal('join'), roomId: uuidSchema }),
  z.object({ type: z.literal('message.send'), message: newMessageSchema }),
  z.object({ type: z.literal('message.pin'), messageId: uuidSchema, pinned: z.boolean() }),
  z.object({ type: z.literal('message.delete'), messageId: uuidSchema }),
  readEventSchema,
]);
export type ClientEvent = z.infer<typeof clientEventSchema>;

/** Any client event may carry a `requestId`, which its `ack` or `error` repeats. */
export const envelopeSchema = z.object({ requestId: z.int().optional() });

const eventResultSchema = z.object({
  /** The result of `join`. */
  revision: revisionSchema.optional(),
  /** The result of a `message.*` event. */
  message: messageSchema.optional(),
});
export type EventResult = z.infer<typeof eventResultSchema>;

const broadcastEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['message.new', 'message.pin', 'message.delete']),
    message: messageSchema,
  }),
  readEventSchema,
  /** The client must fetch its rooms again and catch up. */
  z.object({ type: z.literal('refresh') }),
]);
export type BroadcastEvent = z.infer<typeof broadcastEventSchema>;

export const serverEventSchema = z.discriminatedUnion('type', [
  envelopeSchema.extend({ type: z.literal('ack'), ...eventResultSchema.shape }),
  envelopeSchema.extend({
    type: z.literal('error'),
    /** The HTTP status that corresponds to `code`. */
    status: z.int(),
    code: z.string(),
    message: z.string(),
  }),
  broadcastEventSchema,
]);
export type ServerEvent = z.infer<typeof serverEventSchema>;
