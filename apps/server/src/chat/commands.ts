import { formatJoinCode, newTeamSchema } from '@muster/core/chat/room';
import { formatValidationError } from '@muster/core/lib/schemas';
import { formatCount } from '@muster/core/lib/text';
import { runTransaction, type Database } from '@muster/db/client';
import { roomMembers, rooms } from '@muster/db/schema/chat';
import type { Command } from 'commander';
import { and, count, eq, sql } from 'drizzle-orm';
import { getUserIds, getVerifiedUserIds } from '../accounts/admin-lookup';
import { runWithDatabase } from '../lib/admin-command';
import { OperatorError } from '../lib/errors';
import { addTeamMembers, createTeam, removeTeamMembers } from './teams';

async function getTeam(db: Database, idOrName: string) {
  const [team, ...others] = await db
    .select()
    .from(rooms)
    .where(and(eq(rooms.kind, 'team'), sql`${idOrName} in (${rooms.id}::text, ${rooms.name})`));
  if (!team) throw new OperatorError(`No team has the id or name "${idOrName}". See "team list".`);
  if (others.length > 0) {
    throw new OperatorError(`Several teams are named "${idOrName}". Use an id from "team list".`);
  }
  return team;
}

async function runCreate(db: Database, name: string, addresses: string[]) {
  const input = newTeamSchema.safeParse({ name });
  if (!input.success) throw new OperatorError(formatValidationError(input.error));
  const team = await createTeam(db, input.data.name, await getVerifiedUserIds(db, addresses));
  return [`Created ${team.name}`, `Id: ${team.id}`, `Join code: ${formatJoinCode(team.joinCode)}`];
}

async function runAdd(db: Database, idOrName: string, addresses: string[]) {
  const team = await getTeam(db, idOrName);
  const userIds = await getVerifiedUserIds(db, addresses);
  await runTransaction(db, (tx) => addTeamMembers(tx, team, userIds));
  return addresses.map((address) => `${address}: in ${team.name}`);
}

async function runRemove(db: Database, idOrName: string, addresses: string[]) {
  const team = await getTeam(db, idOrName);
  const userIds = await getUserIds(db, addresses);
  await runTransaction(db, (tx) => removeTeamMembers(tx, team.id, userIds));
  return addresses.map((address) => `${address}: not in ${team.name}`);
}

async function runList(db: Database) {
  const teams = await db
    .select({ team: rooms, memberCount: count(roomMembers.userId) })
    .from(rooms)
    .leftJoin(roomMembers, eq(roomMembers.roomId, rooms.id))
    .where(eq(rooms.kind, 'team'))
    .groupBy(rooms.id)
    .orderBy(rooms.name);
  if (teams.length === 0) return ['No teams yet. Add one with "team create".'];

  return teams.map(({ team: { id, name, joinCode }, memberCount }) => {
    const code = joinCode ? formatJoinCode(joinCode) : 'no code';
    return [id, code, formatCount(memberCount, 'member'), name].join('\t');
  });
}

export function addTeamCommands(program: Command): void {
  const command = program.command('team').description('Manage team rooms');
  command
    .command('create <name> [emails...]')
    .description('Create a team with these verified accounts, and print its id and join code')
    .action((name: string, emails: string[]) =>
      runWithDatabase((db) => runCreate(db, name, emails)),
    );
  command
    .command('add <team> <emails...>')
    .description('Add verified accounts to the team with this id or name')
    .action((team: string, emails: string[]) => runWithDatabase((db) => runAdd(db, team, emails)));
  command
    .command('remove <team> <emails...>')
    .description('Remove accounts from the team with this id or name')
    .action((team: string, emails: string[]) =>
      runWithDatabase((db) => runRemove(db, team, emails)),
    );
  command
    .command('list')
    .description('List the teams')
    .action(() => runWithDatabase(runList));
}
