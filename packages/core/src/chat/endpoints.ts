import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { createListSchema, createTextSchema, uuidSchema } from '../lib/schemas';
import { messagePageSchema, messageSchema, roomChangesSchema } from './message';
import { MAX_PHOTO_BYTES } from './photo';
import { joinRequestSchema, newTeamSchema, personSchema, roomSchema } from './room';

export const MESSAGE_PAGE_SIZE = 40;
export const SEARCH_PAGE_SIZE = 30;
export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 100;

const idSchema = z.object({ id: uuidSchema });
const revisionParamSchema = z.coerce.number<number>().int().min(0);

export const socketEndpoint = defineEndpoint({
  method: 'get',
  path: '/socket',
  summary: 'Upgrade to the chat WebSocket, whose first message authenticates it',
  access: 'public',
  response: 'raw',
  statuses: [101],
});

export const listRoomsEndpoint = defineEndpoint({
  method: 'get',
  path: '/rooms',
  summary: "List the user's team and direct rooms",
  access: 'subscriber',
  response: createListSchema(roomSchema),
});

export const createTeamEndpoint = defineEndpoint({
  method: 'post',
  path: '/rooms',
  summary: 'Create a team room with a join code, as a coach',
  access: 'subscriber',
  body: newTeamSchema,
  response: idSchema,
  statuses: [201],
});

export const joinTeamEndpoint = defineEndpoint({
  method: 'post',
  path: '/memberships',
  summary: 'Join the team that has a join code, and get the id of its room',
  access: 'subscriber',
  body: joinRequestSchema,
  response: idSchema,
});

export const leaveTeamEndpoint = defineEndpoint({
  method: 'delete',
  path: '/rooms/:id/membership',
  summary: 'Leave a team',
  access: 'subscriber',
  params: idSchema,
});

export const createJoinCodeEndpoint = defineEndpoint({
  method: 'post',
  path: '/rooms/:id/join-code',
  summary: "Replace a team's join code, as a coach",
  access: 'subscriber',
  params: idSchema,
});

export const revokeJoinCodeEndpoint = defineEndpoint({
  ...createJoinCodeEndpoint,
  method: 'delete',
  summary: "Revoke a team's join code, as a coach",
});

export const listMembersEndpoint = defineEndpoint({
  method: 'get',
  path: '/rooms/:id/members',
  summary: "List a room's members, coaches first",
  access: 'subscriber',
  params: idSchema,
  response: createListSchema(personSchema),
});

export const listTeammatesEndpoint = defineEndpoint({
  method: 'get',
  path: '/teammates',
  summary: 'List the people who share a team with the user, coaches first',
  access: 'subscriber',
  response: createListSchema(personSchema),
});

export const openDirectRoomEndpoint = defineEndpoint({
  method: 'post',
  path: '/direct-rooms',
  summary: 'Get or create the direct room with a teammate',
  access: 'subscriber',
  body: z.object({ userId: uuidSchema }),
  response: idSchema,
});

export const setBlockEndpoint = defineEndpoint({
  method: 'put',
  path: '/rooms/:id/block',
  summary: 'Block or unblock the other member of a direct room',
  access: 'subscriber',
  params: idSchema,
  body: roomSchema.pick({ isPeerBlocked: true }),
});

export const listMessagesEndpoint = defineEndpoint({
  method: 'get',
  path: '/rooms/:id/messages',
  summary: 'Get the latest messages, or those before or around a position',
  access: 'subscriber',
  params: idSchema,
  query: z
    .object({ before: revisionParamSchema.optional(), around: revisionParamSchema.optional() })
    .refine(
      ({ before, around }) => before === undefined || around === undefined,
      '`before` and `around` cannot be combined.',
    ),
  response: messagePageSchema,
});

export const listRoomChangesEndpoint = defineEndpoint({
  method: 'get',
  path: '/rooms/:id/changes',
  summary: 'List the messages posted, pinned, unpinned or deleted after a revision',
  access: 'subscriber',
  params: idSchema,
  query: z.object({ after: revisionParamSchema }),
  response: roomChangesSchema,
});

export const searchMessagesEndpoint = defineEndpoint({
  method: 'get',
  path: '/search',
  summary: `Find up to ${SEARCH_PAGE_SIZE} messages in the user's rooms that contain a text, newest first`,
  access: 'subscriber',
  query: z.object({
    q: createTextSchema(MAX_SEARCH_LENGTH).min(MIN_SEARCH_LENGTH),
    /** The id of the last result of the previous page. */
    beforeId: uuidSchema.optional(),
  }),
  response: createListSchema(messageSchema),
});

export const uploadPhotoEndpoint = defineEndpoint({
  method: 'post',
  path: '/media',
  summary: 'Upload a JPEG or PNG photo; repeating an `id` stores nothing new',
  access: 'subscriber',
  query: idSchema.partial(),
  body: 'binary',
  maxBodyBytes: MAX_PHOTO_BYTES,
  response: idSchema.extend({ url: z.string() }),
  statuses: [201],
});

export const getPhotoEndpoint = defineEndpoint({
  method: 'get',
  path: '/media/:id',
  summary: 'Get a photo, as its uploader or a member of the room that it was sent to',
  access: 'subscriber',
  params: idSchema,
  response: 'raw',
});
