import { roomSchema, type Room } from '@muster/core/chat/room';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { defineSlice } from '../../../store/slice-definition';
import { messageReceived, roomsFetched } from './actions';

const roomsStateSchema = z.object({
  /** Null until the first fetch. */
  rooms: z.array(roomSchema).nullable(),
});
type RoomsState = z.infer<typeof roomsStateSchema>;

declare module '../../../store/types' {
  interface RootState {
    chatRooms: RoomsState;
  }
}

const initialState: RoomsState = { rooms: null };

function findRoom(state: RoomsState, roomId: string): Room | undefined {
  return state.rooms?.find(({ id }) => id === roomId);
}

/** After a partial read, the unread count stays as it is until the rooms are fetched again. */
function advanceReadPosition(
  state: RoomsState,
  { payload: { roomId, position } }: PayloadAction<{ roomId: string; position: number }>,
) {
  const room = findRoom(state, roomId);
  if (!room) return;
  room.readPosition = Math.max(room.readPosition, position);
  if (position >= (room.lastMessage?.position ?? 0)) room.unreadCount = 0;
}

const roomsSlice = createSlice({
  name: 'chatRooms',
  initialState,
  reducers: {
    messagesShown: advanceReadPosition,
    readPositionReceived: advanceReadPosition,
  },
  extraReducers: (builder) =>
    builder
      .addCase(roomsFetched, (state, { payload }) => {
        state.rooms = payload;
      })
      .addCase(messageReceived, (state, { payload: { message, isOwn } }) => {
        const room = findRoom(state, message.roomId);
        if (!room) return;
        room.revision = message.revision;
        if (message.position !== message.revision) return;
        room.lastMessage = message;
        if (!isOwn && message.position > room.readPosition) room.unreadCount += 1;
      }),
  selectors: { selectRooms: (state) => state.rooms, selectRoom: findRoom },
});

export const { messagesShown, readPositionReceived } = roomsSlice.actions;
export const { selectRooms, selectRoom } = roomsSlice.selectors;
export const roomsSliceDefinition = defineSlice(roomsSlice, {
  retention: 'cache',
  schema: roomsStateSchema,
});
