import type { Room } from '@muster/core/chat/room';
import { sortBy } from '@muster/core/lib/arrays';
import { sumBy } from '@muster/core/lib/math';
import { createSelector } from '@reduxjs/toolkit';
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

/** Omits empty rooms: opening a conversation creates one before anything is sent. */
export const selectDirectRooms = createSelector([selectRooms], (rooms) =>
  sortByLatestMessage(
    rooms?.filter(({ kind, lastMessage }) => kind === 'direct' && lastMessage) ?? [],
  ),
);
