import { Command } from 'commander';
import { addAccountCommands } from './accounts/commands';
import { addTeamCommands } from './chat/commands';
import { addContentCommands } from './content/commands';
import { addSyncCommands } from './sync/commands';

export function createAdminProgram(): Command {
  const program = new Command('admin').description('The Muster back office');
  addContentCommands(program);
  addAccountCommands(program);
  addTeamCommands(program);
  addSyncCommands(program);
  return program;
}
