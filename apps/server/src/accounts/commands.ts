import { roleSchema, type Role } from '@muster/core/accounts/user';
import { localDateSchema } from '@muster/core/lib/schemas';
import { Argument, type Command } from 'commander';
import { runWithDatabase } from '../lib/admin-command';
import { OperatorError } from '../lib/errors';
import { setRole } from './roles';
import { setPaidUntil } from './subscriptions';

/** Returns the last instant of the UTC date `until`. */
function parsePaidUntil(until: string): Date {
  if (!localDateSchema.safeParse(until).success) {
    throw new OperatorError(`--until must be a date as YYYY-MM-DD, not "${until}".`);
  }
  const paidUntil = new Date(`${until}T23:59:59.999Z`);
  if (paidUntil < new Date()) {
    throw new OperatorError(`--until ${until} has passed. To end access, use "subscription end".`);
  }
  return paidUntil;
}

function updateSubscriptions(emails: string[], paidUntil: Date): Promise<void> {
  return runWithDatabase(async (db) => {
    await setPaidUntil(db, emails, paidUntil);
    return emails.map((email) => `${email}: access until ${paidUntil.toISOString()}`);
  });
}

function updateRole(email: string, role: Role): Promise<void> {
  return runWithDatabase(async (db) => {
    await setRole(db, email, role);
    return [`${email}: ${role}`];
  });
}

export function addAccountCommands(program: Command): void {
  const subscription = program.command('subscription').description('Grant or end access');
  subscription
    .command('grant <emails...>')
    .description('Give access through the end of a date (UTC)')
    .requiredOption('--until <date>', 'the last day of access, as YYYY-MM-DD')
    .action((emails: string[], { until }: { until: string }) =>
      updateSubscriptions(emails, parsePaidUntil(until)),
    );
  subscription
    .command('end <emails...>')
    .description('End access now')
    .action((emails: string[]) => updateSubscriptions(emails, new Date()));

  program
    .command('user')
    .description('Manage accounts')
    .command('role <email>')
    .description('Give a role to an account whose address is verified')
    .addArgument(new Argument('<role>').choices(roleSchema.options))
    .action(updateRole);
}
