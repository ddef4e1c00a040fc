import { existsSync } from 'node:fs';
import { Option } from 'commander';
import { sqliteFileIn } from '../db/sqlite';
import { OperatorError } from '../errors';
import { readSettings, type Settings } from '../settings';

export function trialOption(): Option {
  return new Option('--trial', "use the trial's default folder when DATA_DIR is not set");
}

export function databaseExists({ DATABASE_URL, DATA_DIR }: Settings): boolean {
  return DATABASE_URL !== undefined || existsSync(sqliteFileIn(DATA_DIR));
}

/** For a command that has no use for a new database. */
export function requireDatabase(settings: Settings): void {
  if (databaseExists(settings)) return;
  throw new OperatorError(`There is no ${sqliteFileIn(settings.DATA_DIR)}. Check DATA_DIR and DATABASE_URL.`);
}

interface Wanted {
  /** From `trialOption`. */
  trial?: boolean;
  /** For a command whose mistake loses nothing: where there is only a trial, it says so and takes that. */
  mayTakeTrial?: boolean;
  /** For a command that writes nothing. */
  mayFindNone?: boolean;
}

/** Operator commands work on either kind of database, but never make one in a folder that nobody named. */
export function operatorSettings({ trial: wantsTrial, mayTakeTrial, mayFindNone }: Wanted): Settings {
  const real = readSettings(process.env, 'real');
  const trial = readSettings(process.env, 'trial');
  if (wantsTrial) return trial;
  const isNamed = real.DATA_DIR === trial.DATA_DIR;
  if (isNamed || databaseExists(real)) return real;

  const hasTrial = databaseExists(trial);
  if (hasTrial && mayTakeTrial) {
    console.error("DATA_DIR is not set, so this uses the TRIAL's database. For a real server, set DATA_DIR.");
    return trial;
  }
  if (mayFindNone) return real;
  throw new OperatorError(
    `DATA_DIR is not set, and there is no database in ${real.DATA_DIR}. Give this command the server's DATA_DIR` +
      ` and DATABASE_URL${hasTrial ? ', or add --trial if you mean the trial' : ''}.`,
  );
}
