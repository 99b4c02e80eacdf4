import { randomUUID } from 'node:crypto';
import {
  getPhotoEndpoint,
  listMessagesEndpoint,
  listRoomChangesEndpoint,
  searchMessagesEndpoint,
  uploadPhotoEndpoint,
} from '@muster/core/chat/endpoints';
import type { Database } from '@muster/db/client';
import { createRateLimiter } from '../lib/rate-limit';
import { defineRoute, type Route } from '../lib/route';
import { getMessagePage, getRoomChanges } from './history';
import { getMemberRoom } from './membership';
import { getPhotoResponse, getPhotoUrl, storePhoto } from './photos';
import { searchMessages } from './search';

const SEARCH_LIMIT = { name: 'chat-search', maxCount: 120, windowSec: 60 };
const UPLOAD_LIMIT = { name: 'photo-upload', maxCount: 100, windowSec: 3600 };

export function createMessageRoutes(db: Database): Route[] {
  const searchLimiter = createRateLimiter(db, SEARCH_LIMIT);
  const uploadLimiter = createRateLimiter(db, UPLOAD_LIMIT);

  return [
    defineRoute(listMessagesEndpoint, async ({ user, params, query }) =>
      getMessagePage(db, await getMemberRoom(db, params.id, user.id), query),
    ),
    defineRoute(listRoomChangesEndpoint, async ({ user, params, query }) =>
      getRoomChanges(db, await getMemberRoom(db, params.id, user.id), query.after),
    ),
    defineRoute(searchMessagesEndpoint, async ({ user, query }) => {
      await searchLimiter.consume(user.id);
      return { items: await searchMessages(db, user.id, query) };
    }),

    defineRoute(uploadPhotoEndpoint, async ({ user, query: { id = randomUUID() }, body }) => {
      await uploadLimiter.consume(user.id);
      await storePhoto(db, user.id, id, body);
      return { id, url: getPhotoUrl(id) };
    }),
    defineRoute(getPhotoEndpoint, ({ user, params }) => getPhotoResponse(db, user.id, params.id)),
  ];
}
