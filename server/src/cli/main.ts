import { Command } from 'commander';
import { description, version } from '../../../package.json';
import { OperatorError, Refusal } from '../errors';
import { addBackupCommands } from './backupCommands';
import { addGrantOperatorCommand } from './grantOperatorCommand';
import { addImportCommand } from './importCommand';
import { addServerCommands } from './serverCommands';

const COMMANDS = [addServerCommands, addImportCommand, addGrantOperatorCommand, addBackupCommands];

const program = new Command('water-spot-map').description(description).version(version).showHelpAfterError();
for (const addTo of COMMANDS) addTo(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError || error instanceof Refusal ? error.message : error);
  process.exitCode = 1;
}
