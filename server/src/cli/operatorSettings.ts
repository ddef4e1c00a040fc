import { existsSync } from 'node:fs';
import { Option } from 'commander';
import { sqliteFileIn } from '../db/sqlite';
import { readSettings, type Settings } from '../settings';

export function trialOption(): Option {
  return new Option('--trial', "use the trial's default database even though a real one exists");
}

export function databaseExists({ DATABASE_URL, DATA_DIR }: Settings): boolean {
  return DATABASE_URL !== undefined || existsSync(sqliteFileIn(DATA_DIR));
}

/** Operator commands work on either kind of database. Unless told which, they take the real one, or else the trial. */
export function operatorSettings(preferTrial = false): Settings {
  const real = readSettings(process.env, 'real');
  const trial = readSettings(process.env, 'trial');
  return preferTrial || (!databaseExists(real) && databaseExists(trial)) ? trial : real;
}
