import type { Message } from '@muster/core/chat/message';
import type { Executor } from '@muster/db/client';
import { messages, photos } from '@muster/db/schema/chat';
import { users } from '@muster/db/schema/users';
import { eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { ApiError } from '../lib/errors';
import { personColumns, selectDisplayName } from './people';
import { getPhotoUrl } from './photos';

const MAX_QUOTE_LENGTH = 140;

const quotedMessages = alias(messages, 'quoted_messages');
const quotedSenders = alias(users, 'quoted_senders');

/** Senders and quotes are joined on every read, so that a rename or a deletion applies to them. */
function selectMessageRows(executor: Executor) {
  return executor
    .select({
      row: messages,
      senderName: personColumns.displayName,
      senderRole: users.role,
      photoAspectRatio: sql<number | null>`${photos.widthPx}::float / ${photos.heightPx}`,
      quotePosition: quotedMessages.position,
      quoteSenderName: selectDisplayName(quotedSenders.displayName),
      quoteText: sql<string>`left(${quotedMessages.text}, ${MAX_QUOTE_LENGTH})`,
    })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.senderId))
    .leftJoin(photos, eq(photos.id, messages.photoId))
    .leftJoin(
      quotedMessages,
      sql`${quotedMessages.id} = ${messages.replyToId} and not ${quotedMessages.deleted}`,
    )
    .leftJoin(quotedSenders, eq(quotedSenders.id, quotedMessages.senderId));
}

function mapMessage(selection: Awaited<ReturnType<typeof selectMessageRows>>[number]): Message {
  const { photoId, createdAt, ...row } = selection.row;
  const { quotePosition, quoteSenderName, quoteText } = selection;
  return {
    ...row,
    senderName: row.deleted ? '' : selection.senderName,
    senderRole: selection.senderRole,
    photoUrl: photoId === null ? null : getPhotoUrl(photoId),
    photoAspectRatio: selection.photoAspectRatio,
    quote:
      quotePosition === null
        ? null
        : { position: quotePosition, senderName: quoteSenderName, text: quoteText },
    createdAt: createdAt.toISOString(),
  };
}

interface ListOptions {
  /** Defaults to ascending position. */
  orderBy?: SQL[];
  limit?: number;
}

export async function listMessages(
  executor: Executor,
  condition: SQL | undefined,
  { orderBy, limit }: ListOptions = {},
): Promise<Message[]> {
  const query = selectMessageRows(executor)
    .where(condition)
    .orderBy(...(orderBy ?? [messages.position]));
  const selections = await (limit === undefined ? query : query.limit(limit));
  return selections.map(mapMessage);
}

export async function getMessage(executor: Executor, messageId: string): Promise<Message> {
  const [message] = await listMessages(executor, eq(messages.id, messageId));
  if (!message) throw new ApiError('not_found', 'That message does not exist.');
  return message;
}
