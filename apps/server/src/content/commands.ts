import { unitSystemSchema, type UnitSystem } from '@muster/core/units/units';
import { Option, type Command } from 'commander';
import { formatProgramReport } from '../catalogue/program-report';
import { runWithDatabase } from '../lib/admin-command';
import { assertProgression, loadContent, readContent } from './load';

/** Prints the totals first, because they explain a failed progression check. */
async function checkContent(directory: string | undefined, { units }: { units: UnitSystem }) {
  const content = await readContent(directory);
  for (const reviewed of content.programs.reviewed) {
    console.log(formatProgramReport(reviewed, units));
  }
  assertProgression(content);
  for (const [name, { items }] of Object.entries(content)) console.log(`${name}: ${items.length}`);
}

export function addContentCommands(program: Command): void {
  const content = program.command('content').description('Manage programs, movements and recipes');
  content
    .command('check [directory]')
    .description("Validate content files without a database, and print each program's totals")
    .addOption(
      new Option('--units <system>', 'the units of the totals')
        .choices(unitSystemSchema.options)
        .default('metric'),
    )
    .action(checkContent);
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
