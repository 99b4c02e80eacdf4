import {
  createJoinCodeEndpoint,
  createTeamEndpoint,
  joinTeamEndpoint,
  leaveTeamEndpoint,
  listMembersEndpoint,
  listRoomsEndpoint,
  listTeammatesEndpoint,
  openDirectRoomEndpoint,
  revokeJoinCodeEndpoint,
  setBlockEndpoint,
} from '@muster/core/chat/endpoints';
import type { Database } from '@muster/db/client';
import { createRateLimiter } from '../lib/rate-limit';
import { defineRoute, type Route } from '../lib/route';
import { openDirectRoom, setPeerBlocked } from './direct-rooms';
import { listMembers, listTeammates } from './people';
import { listRooms } from './room-list';
import {
  createTeam,
  generateJoinCode,
  joinTeam,
  leaveTeam,
  requireModerator,
  setJoinCode,
} from './teams';

const CREATE_TEAM_LIMIT = { name: 'team-create', maxCount: 30, windowSec: 3600 };
const JOIN_TEAM_LIMIT = { name: 'team-join', maxCount: 10, windowSec: 900 };

export function createRoomRoutes(db: Database): Route[] {
  const createLimiter = createRateLimiter(db, CREATE_TEAM_LIMIT);
  const joinLimiter = createRateLimiter(db, JOIN_TEAM_LIMIT);

  return [
    defineRoute(listRoomsEndpoint, async ({ user }) => ({ items: await listRooms(db, user) })),
    defineRoute(listMembersEndpoint, async ({ user, params }) => ({
      items: await listMembers(db, params.id, user.id),
    })),
    defineRoute(listTeammatesEndpoint, async ({ user }) => ({
      items: await listTeammates(db, user.id),
    })),

    defineRoute(createTeamEndpoint, async ({ user, body }) => {
      requireModerator(user);
      await createLimiter.consume(user.id);
      const { id } = await createTeam(db, body.name, [user.id]);
      return { id };
    }),
    defineRoute(joinTeamEndpoint, async ({ user, body }) => {
      await joinLimiter.consume(user.id);
      return { id: await joinTeam(db, user.id, body.joinCode) };
    }),
    defineRoute(leaveTeamEndpoint, ({ user, params }) => leaveTeam(db, user.id, params.id)),
    defineRoute(createJoinCodeEndpoint, ({ user, params }) =>
      setJoinCode(db, user, params.id, generateJoinCode()),
    ),
    defineRoute(revokeJoinCodeEndpoint, ({ user, params }) =>
      setJoinCode(db, user, params.id, null),
    ),

    defineRoute(openDirectRoomEndpoint, async ({ user, body }) => ({
      id: await openDirectRoom(db, user.id, body.userId),
    })),
    defineRoute(setBlockEndpoint, ({ user, params, body }) =>
      setPeerBlocked(db, user.id, params.id, body.isPeerBlocked),
    ),
  ];
}
