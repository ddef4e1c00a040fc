import { quote } from './cells';
import { hasChanges, type DifferingRow, type ImportPlan } from './importSpots';
import type { SpotFile } from './readSpotFile';

const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;
const shown = (value: unknown) =>
  typeof value === 'string' ? quote(value) : value === null ? 'unknown' : JSON.stringify(value);

/** What could not be read or was not used. */
export function fileReport({ problems, unusedColumns, unusedSheets }: SpotFile): string[] {
  const unused = (what: string, names: string[]) =>
    names.length > 0 ? [`${what} not used: ${names.map(quote).join(', ')}`] : [];
  return [
    ...problems.map(({ line, name, cause }) => `Line ${line}${name && ` ${quote(name)}`}: ${cause}`),
    ...unused('Columns', unusedColumns),
    ...unused('Sheets', unusedSheets),
  ];
}

function differenceLine({ line, spot, changes, kept }: DifferingRow): string {
  const changed = Object.entries(changes).map(
    ([field, value]) => `${field} ${shown(spot[field as keyof typeof changes])} → ${shown(value)}`,
  );
  const stayed = kept.map((field) => `${field} stays as a member corrected it`);
  return `Line ${line} ${quote(spot.name)}: ${[...changed, ...stayed].join('; ')}`;
}

export function planReport(
  { problems }: SpotFile,
  { fresh, repeats, known, differing }: ImportPlan,
  database: string,
  { dryRun, update }: { dryRun?: boolean; update?: boolean },
): string[] {
  const changed = differing.filter(hasChanges).length;
  const skipped = update ? known - changed : known;
  const differ = `${counted(changed, 'row')} ${changed === 1 ? 'differs' : 'differ'} from the map. Give --update to apply the changes.`;
  return [
    ...(update ? differing : differing.filter(hasChanges)).map(differenceLine),
    `${dryRun ? 'Dry run: would add' : 'Added'} ${counted(fresh.length, 'spot')} to ${database}.`,
    ...(update ? [`${dryRun ? 'Would update' : 'Updated'} ${counted(changed, 'spot')}.`] : []),
    `Skipped ${counted(repeats, 'repeat')}, ${skipped} already known and ${counted(problems.length, 'bad row')}.`,
    ...(!update && changed > 0 ? [differ] : []),
  ];
}
