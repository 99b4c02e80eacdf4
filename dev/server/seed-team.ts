import type { Database } from '@muster/db/client';

/** Returns the team's join code. */
export async function seedTeam(_db: Database): Promise<string> {
  return '';
}
