import { resolve } from 'node:path';
import type { Command } from 'commander';
import { backUp } from '../backup/backup';
import { moveToPostgres } from '../backup/moveToPostgres';
import { describeDatabase } from '../db/open';
import { OperatorError } from '../errors';
import { databaseExists, operatorSettings, trialOption } from './operatorSettings';

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('copy the database and the media into a new folder; safe while the server runs')
    .argument('<dir>', 'a new or empty folder')
    .addOption(trialOption())
    .action(async (dir: string, { trial }: { trial?: boolean }) => {
      const settings = operatorSettings(trial);
      if (!databaseExists(settings))
        throw new OperatorError(`There is no ${describeDatabase(settings)}. Check DATA_DIR.`);
      const { files } = await backUp(settings, resolve(dir));
      console.log(`Backed up ${describeDatabase(settings)} and ${files} media files to ${resolve(dir)}.`);
      console.log('To restore, copy that folder and start the server with DATA_DIR set to the copy.');
    });

  program
    .command('move-to-postgres')
    .description('move the SQLite database in DATA_DIR to the empty PostgreSQL database in DATABASE_URL')
    .addOption(trialOption())
    .action(async ({ trial }: { trial?: boolean }) => {
      const { rows, keptAs } = await moveToPostgres(operatorSettings(trial));
      console.log(`Moved ${rows} rows. The SQLite file is kept as ${keptAs}.`);
      console.log('Start the server with the same DATABASE_URL and DATA_DIR.');
    });
}
