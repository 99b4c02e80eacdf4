import { localDateSchema } from '@muster/core/lib/schemas';
import type { Command } from 'commander';
import { runWithDatabase } from '../lib/admin-command';
import { OperatorError } from '../lib/errors';
import { setPaidUntil } from './subscriptions';

function updateSubscriptions(addresses: string[], paidUntil: Date): Promise<void> {
  const emails = addresses.map((address) => address.trim().toLowerCase());
  return runWithDatabase(async (db) => {
    await setPaidUntil(db, emails, paidUntil);
    return emails.map((email) => `${email}: access until ${paidUntil.toISOString()}`);
  });
}

export function addAccountCommands(program: Command): void {
  const subscription = program.command('subscription').description('Grant or end access');
  subscription
    .command('grant <emails...>')
    .description('Give access through the end of a date (UTC)')
    .requiredOption('--until <date>', 'the last day of access, as YYYY-MM-DD')
    .action((emails: string[], { until }: { until: string }) => {
      if (!localDateSchema.safeParse(until).success) {
        throw new OperatorError(`--until must be a date as YYYY-MM-DD, not "${until}".`);
      }
      return updateSubscriptions(emails, new Date(`${until}T23:59:59.999Z`));
    });
  subscription
    .command('end <emails...>')
    .description('End access now')
    .action((emails: string[]) => updateSubscriptions(emails, new Date()));
}
