import { formatCount } from '@muster/core/lib/text';
import type { Command } from 'commander';
import { runWithDatabase } from '../lib/admin-command';
import { rotateEpochs } from './epochs';

export function addSyncCommands(program: Command): void {
  program
    .command('sync')
    .description('Maintain synchronisation with phones')
    .command('reset')
    .description('After restoring a backup: make every phone resend its logs and pull from zero')
    .action(() =>
      runWithDatabase(async (db) => [`Reset ${formatCount(await rotateEpochs(db), 'account')}.`]),
    );
}
