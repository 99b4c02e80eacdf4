import type { Message } from '@muster/core/chat/message';
import dayjs from 'dayjs';
import type { ThreadAnchor } from '../state/actions';

/** A longer pause between two messages of one sender starts a new group. */
const MAX_GROUP_GAP_MIN = 10;

export interface ThreadRow {
  message: Message;
  isFirstOfDay: boolean;
  isFirstOfGroup: boolean;
  /** Set on the one row that the thread opens at. */
  anchorKind: ThreadAnchor['kind'] | null;
}

function findAnchorMessage(messages: readonly Message[], anchor: ThreadAnchor, userId: string) {
  const candidates = messages.filter(({ position }) => position >= anchor.position);
  return anchor.kind === 'unread'
    ? candidates.find(({ senderId }) => senderId !== userId)
    : candidates[0];
}

/** Returns the rows newest first, as an inverted list takes them. */
export function buildThreadRows(
  messages: readonly Message[],
  anchor: ThreadAnchor | null,
  userId: string,
): ThreadRow[] {
  const anchorMessage = anchor && findAnchorMessage(messages, anchor, userId);

  function getAnchorKind(message: Message): ThreadRow['anchorKind'] {
    if (!anchor || message !== anchorMessage) return null;
    // If the chosen message was deleted, the thread opens at the next one without a highlight.
    return anchor.kind === 'message' && message.position !== anchor.position ? 'page' : anchor.kind;
  }

  const rows = messages.map((message, index) => {
    const previous = messages[index - 1];
    const sentAt = dayjs(message.createdAt);
    const anchorKind = getAnchorKind(message);
    const isFirstOfDay = !previous || !sentAt.isSame(previous.createdAt, 'day');
    const isFirstOfGroup =
      isFirstOfDay ||
      anchorKind === 'unread' ||
      previous.senderId !== message.senderId ||
      sentAt.diff(previous.createdAt, 'minute') > MAX_GROUP_GAP_MIN;
    return { message, isFirstOfDay, isFirstOfGroup, anchorKind };
  });
  return rows.reverse();
}
