import { sortBy } from '../lib/arrays';
import type { Message, MessagePage } from './message';

/** A contiguous range of a room's history, with the room's pinned messages. */
export interface Thread {
  /** Oldest first. */
  messages: Message[];
  pinnedMessages: Message[];
  /** The range's lowest position, or null if it starts with the room's first message. */
  minPosition: number | null;
  /** The range's highest position, or null if it ends with the room's latest message. */
  maxPosition: number | null;
  /** Every change up to this revision has been applied. */
  revision: number;
}

function getMinPosition({ items, hasOlder }: MessagePage): number | null {
  return hasOlder ? (items[0]?.position ?? null) : null;
}

export function createThread(page: MessagePage): Thread {
  return {
    messages: page.items,
    pinnedMessages: page.pinnedItems,
    minPosition: getMinPosition(page),
    maxPosition: page.hasNewer ? (page.items.at(-1)?.position ?? null) : null,
    revision: page.revision,
  };
}

export function containsPosition({ minPosition, maxPosition }: Thread, position: number): boolean {
  return position >= (minPosition ?? 0) && position <= (maxPosition ?? Infinity);
}

/** `page` must be the page before `thread.minPosition`. */
export function prependPage(thread: Thread, page: MessagePage): Thread {
  return {
    ...thread,
    messages: [...page.items, ...thread.messages],
    minPosition: getMinPosition(page),
  };
}

/** Keeps the newest `maxCount` messages. */
export function trimThread(thread: Thread, maxCount: number): Thread {
  const oldestKept = thread.messages.at(-maxCount);
  if (!oldestKept || thread.messages.length === maxCount) return thread;
  return {
    ...thread,
    messages: thread.messages.slice(-maxCount),
    minPosition: oldestKept.position,
  };
}

function mergeMessages(
  messages: readonly Message[],
  changes: readonly Message[],
  isIncluded: (message: Message) => boolean,
): Message[] {
  const messagesById = new Map([...messages, ...changes].map((message) => [message.id, message]));
  const included = [...messagesById.values()].filter(
    (message) => !message.deleted && isIncluded(message),
  );

  return sortBy(included, ({ position }) => position).map((message) => {
    const isQuoteDeleted =
      message.replyToId !== null && messagesById.get(message.replyToId)?.deleted;
    return isQuoteDeleted ? { ...message, quote: null } : message;
  });
}

/** `changes` must hold every message that changed after `thread.revision`, up to `revision`. */
export function applyChanges(
  thread: Thread,
  changes: readonly Message[],
  revision: number,
): Thread {
  return {
    ...thread,
    messages: mergeMessages(thread.messages, changes, ({ position }) =>
      containsPosition(thread, position),
    ),
    pinnedMessages: mergeMessages(thread.pinnedMessages, changes, ({ pinned }) => pinned),
    revision,
  };
}
