import type { FastifyBaseLogger } from 'fastify';
import type { Chores } from './chores';
import type { Db } from './db/tables';
import type { Events } from './events';
import type { Settings } from './settings';
import type { Catalogue } from './spots/catalogue';

/** What every subject's routes and rules are given. */
export interface Context {
  db: Db;
  settings: Settings;
  /** Epoch milliseconds. Rules read the time only here, so that tests can set it. */
  now: () => number;
  catalogue: Catalogue;
  events: Events;
  chores: Chores;
  log: FastifyBaseLogger;
}
