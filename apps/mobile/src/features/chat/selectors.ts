import type { Room } from '@muster/core/chat/room';
import { sortBy } from '@muster/core/lib/arrays';
import { sumBy } from '@muster/core/lib/math';
import { createSelector } from '@reduxjs/toolkit';
import { selectOutboxEntries } from './state/outbox-slice';
import { selectRooms } from './state/rooms-slice';

export const selectUnreadCount = createSelector([selectRooms], (rooms) =>
  sumBy(rooms ?? [], ({ unreadCount }) => unreadCount),
);

function sortByLatestMessage(rooms: readonly Room[]): Room[] {
  return sortBy(rooms, ({ lastMessage }) => (lastMessage ? -Date.parse(lastMessage.createdAt) : 0));
}

export const selectTeamRooms = createSelector([selectRooms], (rooms) =>
  sortByLatestMessage(rooms?.filter(({ kind }) => kind === 'team') ?? []),
);

/** Omits empty rooms: opening a conversation creates one before anything is written. */
export const selectDirectRooms = createSelector(
  [selectRooms, selectOutboxEntries],
  (rooms, entries) => {
    const unsentRoomIds = new Set(entries.map(({ message }) => message.roomId));
    const hasContent = ({ id, lastMessage }: Room) => lastMessage !== null || unsentRoomIds.has(id);
    return sortByLatestMessage(
      rooms?.filter((room) => room.kind === 'direct' && hasContent(room)) ?? [],
    );
  },
);
