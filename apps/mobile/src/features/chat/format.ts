import type { Message } from '@muster/core/chat/message';
import { MAX_UNREAD_COUNT, type Room } from '@muster/core/chat/room';
import {
  DAYS_PER_WEEK,
  LOCAL_DATE_FORMAT,
  countDaysBetween,
  formatDate,
  type LocalDate,
} from '@muster/core/lib/dates';
import dayjs from 'dayjs';

function getSentDate({ createdAt }: Message): LocalDate {
  return dayjs(createdAt).format(LOCAL_DATE_FORMAT);
}

export function formatSentTime({ createdAt }: Message): string {
  return dayjs(createdAt).format('HH:mm');
}

export function formatSentDay(message: Message, today: LocalDate): string {
  const date = getSentDate(message);
  const ageDays = countDaysBetween(date, today);
  if (ageDays <= 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  if (ageDays < DAYS_PER_WEEK) return formatDate(date, 'dddd');
  return formatDate(date, dayjs(date).isSame(today, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** The time for a message of today, and otherwise its day. */
export function formatTimestamp(message: Message, today: LocalDate): string {
  return getSentDate(message) === today ? formatSentTime(message) : formatSentDay(message, today);
}

/** Only a photo can be sent without text. */
export function formatContent({ text }: Pick<Message, 'text'>): string {
  return text.replace(/\s+/g, ' ') || 'Photo';
}

export function formatPreview(message: Message, room: Room, userId: string): string {
  const content = formatContent(message);
  if (message.senderId === userId) return `You: ${content}`;
  return room.kind === 'team' ? `${message.senderName}: ${content}` : content;
}

export function formatUnreadCount(unreadCount: number): string {
  return unreadCount < MAX_UNREAD_COUNT ? `${unreadCount} new` : `${MAX_UNREAD_COUNT - 1}+ new`;
}
