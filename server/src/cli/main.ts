import { Command } from 'commander';
import { description, version } from '../../../package.json';
import { OperatorError, Refusal } from '../errors';
import { addBackupCommands } from './backupCommands';
import { addGrantOperatorCommand } from './grantOperatorCommand';
import { addImportCommand } from './importCommand';
import { addServerCommands } from './serverCommands';
import { addZonesCommand } from './zonesCommand';

const COMMANDS = [addServerCommands, addImportCommand, addZonesCommand, addGrantOperatorCommand, addBackupCommands];

const program = new Command('water-spot-map').description(description).version(version).showHelpAfterError();
for (const addTo of COMMANDS) addTo(program);

try {
  await program.parseAsync();
} catch (error) {
  // A system call's failure, such as a full disk, names its cause and its path.
  const isPlain =
    error instanceof OperatorError || error instanceof Refusal || (error instanceof Error && 'syscall' in error);
  console.error(isPlain ? error.message : error);
  process.exitCode = 1;
}
