import type { Command } from 'commander';
import { recordCancellations } from '../alerts/reservationAlerts';
import { connect, describeDatabase, openDatabase } from '../db/open';
import { IN_MEMORY, sqliteDialect } from '../db/sqlite';
import { OperatorError } from '../errors';
import { Events } from '../events';
import { importSpots, previewImport } from '../import/importSpots';
import { readSpotFile, type ReadOptions } from '../import/readSpotFile';
import { fileReport, planReport } from '../import/report';
import { MAX_FILE_MB } from '../import/sheet';
import { readActivities, readType } from '../import/values';
import { createCatalogue } from '../spots/catalogue';
import { followSpotChanges } from '../visits/spotChanges';
import { databaseExists, operatorSettings, trialOption } from './operatorSettings';
import { withSheetOptions } from './sheetOptions';

interface ImportOptions extends ReadOptions {
  dryRun?: boolean;
  update?: boolean;
  trial?: boolean;
}

async function runImport(path: string, options: ImportOptions): Promise<void> {
  const { dryRun, trial } = options;
  const settings = operatorSettings({ trial, mayTakeTrial: true, mayFindNone: dryRun });
  const file = await readSpotFile(path, options);
  const { spots } = file;
  for (const line of fileReport(file)) console.log(line);
  if (spots.length === 0) throw new OperatorError('The file has no row that can be imported. Nothing was added.');

  const isNew = !databaseExists(settings);
  // A dry run does not create a database.
  const db = await (dryRun && isNew ? connect(sqliteDialect(IN_MEMORY)) : openDatabase(settings));
  if (isNew) {
    console.error(
      `${settings.DATA_DIR} had no database, so an import makes a new one. For a running server, check DATA_DIR and DATABASE_URL.`,
    );
  }
  try {
    const store = { db, now: Date.now, catalogue: createCatalogue(db), events: new Events(console.error) };
    followSpotChanges(store);
    recordCancellations(store);
    const plan = await (dryRun ? previewImport(db, spots) : importSpots(store, spots, options));
    console.log(planReport(file, plan, describeDatabase(settings), options).join('\n'));
  } finally {
    await db.destroy();
  }
}

export function addImportCommand(program: Command): void {
  withSheetOptions(program.command('import'))
    .description('add spots from a CSV or .xlsx file; safe while the server runs, and safe to repeat')
    .argument('<file>', `a CSV or .xlsx file of up to ${MAX_FILE_MB} MB, with name, lat and lng (or …명, 위도, 경도)`)
    .option('--type <type>', 'valley, sea or pool, for rows without one', readType)
    .option('--activities <list>', 'any of snorkel,freedive,scuba,play, for rows without any', readActivities)
    .option('--update', "also correct imported spots from the file; members' edits stay")
    .option('--dry-run', 'report what would happen, and change nothing')
    .addOption(trialOption())
    .action(runImport);
}
