import { connectSocket, createTestTeam } from './chat';
import { test as phoneTest } from './phone-test';

/** The phone `test`, with a team of `athlete` and a coach, and an open socket for each of them. */
export const test = phoneTest.extend({
  team: async ({ server, athlete }, provide) => provide(await createTestTeam(server, [athlete])),
  athleteSocket: async ({ server, athlete }, provide) =>
    provide(await connectSocket(server, athlete.session.accessToken)),
  coachSocket: async ({ server, team }, provide) =>
    provide(await connectSocket(server, team.coach.session.accessToken)),
});
