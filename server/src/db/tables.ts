import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { AlertTables } from '../alerts/tables';
import type { BoardTables } from '../board/tables';
import type { ChatTables } from '../chat/tables';
import type { ContentTables } from '../content/tables';
import type { EditTables } from '../edits/tables';
import type { FavoriteTables } from '../favorites/tables';
import type { MediaTables } from '../media/tables';
import type { ModerationTables } from '../moderation/tables';
import type { ReviewTables } from '../reviews/tables';
import type { VisitTables } from '../visits/tables';
import type { WeatherTables } from '../weather/tables';
import type { SpotTables } from '../spots/tables';
import type { StarterTables } from '../starter/tables';
import type { SystemTables } from '../system/tables';
import type { ZoneTables } from '../zones/tables';

/** Every subject's tables. Times are epoch milliseconds in `bigint` columns, and booleans are 0 or 1. */
export type Tables = SystemTables &
  SpotTables &
  StarterTables &
  ZoneTables &
  AccountTables &
  ContentTables &
  MediaTables &
  VisitTables &
  FavoriteTables &
  ReviewTables &
  EditTables &
  WeatherTables &
  BoardTables &
  ChatTables &
  AlertTables &
  ModerationTables;

/**
 * The database or a transaction on it. SQLite has one connection, so inside a transaction every query must go through
 * that transaction: any other would wait for it for ever.
 */
export type Db = Kysely<Tables>;
