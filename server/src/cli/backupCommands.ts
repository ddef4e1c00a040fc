import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { Option, type Command } from 'commander';
import { backUp, type CopyOptions } from '../backup/backup';
import { moveToPostgres } from '../backup/moveToPostgres';
import { restore } from '../backup/restore';
import { describeDatabase } from '../db/open';
import { OperatorError } from '../errors';
import { operatorSettings, requireDatabase, trialOption } from './operatorSettings';

type Options = CopyOptions & { trial?: boolean };

const missingOption = (): Option =>
  new Option('--allow-missing-media', 'go on although files that the database names are gone');

function mentionMissing(count: number): void {
  if (count > 0) console.error(`${count} media files that the database names are missing.`);
}

async function runBackup(dir: string, options: Options): Promise<void> {
  const settings = operatorSettings(options);
  requireDatabase(settings);
  const { files, missing } = await backUp(settings, resolve(dir), options);
  console.log(`Backed up ${describeDatabase(settings)} and ${files} media files to ${resolve(dir)}.`);
  mentionMissing(missing);
}

async function runRestore(dir: string, options: Options): Promise<void> {
  const settings = operatorSettings(options);
  if (!process.env.DATA_DIR?.trim() && !options.trial && !existsSync(settings.DATA_DIR)) {
    throw new OperatorError("DATA_DIR is not set. Set it to the server's folder, where the media goes.");
  }
  const { keptIn, missing } = await restore(settings, resolve(dir), options);
  console.log(`Restored ${resolve(dir)} into ${describeDatabase(settings)}.`);
  if (keptIn) console.log(`The database that was there is kept in ${keptIn}. Restore that folder to undo this.`);
  mentionMissing(missing);
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('copy the database and the media into a new folder; safe while the server runs')
    .argument('<dir>', 'a new or empty folder')
    .addOption(missingOption())
    .addOption(trialOption())
    .action(runBackup);

  program
    .command('restore')
    .description('put a backup in place of the database, which is kept; stop the server first')
    .argument('<dir>', 'a folder that `backup` made, or a copy of a data folder')
    .addOption(missingOption())
    .addOption(trialOption())
    .action(runRestore);

  program
    .command('move-to-postgres')
    .description('move the SQLite database in DATA_DIR to the empty PostgreSQL database in DATABASE_URL')
    .addOption(trialOption())
    .action(async (options: Options) => {
      const { rows, keptAs } = await moveToPostgres(operatorSettings(options));
      console.log(`Moved ${rows} rows. The SQLite file is kept as ${keptAs}.`);
      console.log('Start the server with the same DATABASE_URL and DATA_DIR.');
    });
}
