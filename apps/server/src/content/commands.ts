import type { Command } from 'commander';
import { runWithDatabase } from '../lib/admin-command';
import { loadContent, readContent } from './load';

export function addContentCommands(program: Command): void {
  const content = program.command('content').description('Manage programs, movements and recipes');
  content
    .command('check [directory]')
    .description('Validate content files without a database')
    .action(async (directory?: string) => {
      for (const [name, { items }] of Object.entries(await readContent(directory))) {
        console.log(`${name}: ${items.length}`);
      }
    });
  content
    .command('load [directory]')
    .description('Load content files into the database, all or nothing')
    .action((directory?: string) =>
      runWithDatabase(async (db) => {
        const changes = await loadContent(db, directory);
        return changes.length > 0 ? changes : ['Nothing changed.'];
      }),
    );
}
