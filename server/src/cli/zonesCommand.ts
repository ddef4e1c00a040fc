import type { Command } from 'commander';
import { describeDatabase, openDatabase } from '../db/open';
import { quote } from '../import/cells';
import type { SheetOptions } from '../import/sheet';
import { createCatalogue } from '../spots/catalogue';
import { byPublisher, loadZones, yearOf, zonesInForce } from '../zones/lists';
import { readZoneFile } from '../zones/readZoneFile';
import { operatorSettings, requireDatabase, trialOption } from './operatorSettings';
import { withSheetOptions } from './sheetOptions';

async function runImport(path: string, options: SheetOptions & { trial?: boolean }): Promise<void> {
  const settings = operatorSettings({ trial: options.trial, mayTakeTrial: true });
  const zones = await readZoneFile(path, options);
  requireDatabase(settings);
  const db = await openDatabase(settings);
  try {
    const [before, loaded] = [byPublisher(await zonesInForce(db)), byPublisher(zones)];
    const inForce = await loadZones({ db, now: Date.now, catalogue: createCatalogue(db) }, zones);
    console.log(`Danger zones now in ${describeDatabase(settings)}:`);
    for (const [source, list] of byPublisher(inForce)) {
      const old = loaded.has(source) && before.get(source);
      const replaced = old ? `, in place of ${old.length} of ${yearOf(old)}` : '';
      console.log(`${quote(source)}, ${yearOf(list)}: ${list.length}${replaced}`);
    }
  } finally {
    await db.destroy();
  }
}

export function addZonesCommand(program: Command): void {
  withSheetOptions(program.command('import-zones'))
    .description("replace a publisher's danger zones with a later list; safe while the server runs")
    .argument('<file>', 'a CSV or .xlsx file with the columns of data/danger-zones.csv')
    .addOption(trialOption())
    .action(runImport);
}
