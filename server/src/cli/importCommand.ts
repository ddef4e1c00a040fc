import type { Command } from 'commander';
import { connect, describeDatabase, openDatabase } from '../db/open';
import { IN_MEMORY, sqliteDialect } from '../db/sqlite';
import { OperatorError } from '../errors';
import { quote } from '../import/cells';
import { importSpots, previewImport } from '../import/importSpots';
import { MAX_FILE_MB, readSpotFile, type ReadOptions } from '../import/readSpotFile';
import { readActivities, readType } from '../import/values';
import { createCatalogue } from '../spots/catalogue';
import { databaseExists, operatorSettings, trialOption } from './operatorSettings';

interface ImportOptions extends ReadOptions {
  dryRun?: boolean;
  trial?: boolean;
}

const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

async function runImport(path: string, options: ImportOptions): Promise<void> {
  const { dryRun, trial } = options;
  const settings = operatorSettings(trial);
  const { spots, problems, unusedColumns } = await readSpotFile(path, options);
  for (const { line, name, cause } of problems) console.log(`Line ${line}${name && ` ${quote(name)}`}: ${cause}`);
  if (unusedColumns.length > 0) console.log(`Columns not used: ${unusedColumns.map(quote).join(', ')}`);
  if (spots.length === 0) throw new OperatorError('The file has no row that can be imported. Nothing was added.');

  // A dry run does not create a database.
  const db = await (dryRun && !databaseExists(settings) ? connect(sqliteDialect(IN_MEMORY)) : openDatabase(settings));
  try {
    const store = { db, now: Date.now, catalogue: createCatalogue(db) };
    const { added, repeats, known } = await (dryRun ? previewImport(db, spots) : importSpots(store, spots));
    console.log(
      `${dryRun ? 'Dry run: would add' : 'Added'} ${counted(added, 'spot')} to ${describeDatabase(settings)}.`,
    );
    console.log(
      `Skipped ${counted(repeats, 'repeat')}, ${known} already known and ${counted(problems.length, 'bad row')}.`,
    );
  } finally {
    await db.destroy();
  }
}

export function addImportCommand(program: Command): void {
  program
    .command('import')
    .description('add spots from a CSV file; safe while the server runs, and safe to repeat')
    .argument('<file>', `a CSV file of up to ${MAX_FILE_MB} MB, with name, lat and lng (or …명, 위도, 경도)`)
    .option('--type <type>', 'valley, sea or pool, for rows without one', readType)
    .option('--activities <list>', 'any of snorkel,freedive,scuba,play, for rows without any', readActivities)
    .option('--encoding <name>', 'such as cp949 or utf8 (default: detected)')
    .option('--dry-run', 'report what would happen, and add nothing')
    .addOption(trialOption())
    .action(runImport);
}
