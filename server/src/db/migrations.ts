import { noteNicknameLooks } from '../accounts/lookAlikes';
import { addAccountLimits, createAccountTables } from '../accounts/tables';
import { addUnseenAlerts, createAlertTables } from '../alerts/tables';
import { createBoardTables } from '../board/tables';
import { createChatTables } from '../chat/tables';
import { createContentTables } from '../content/tables';
import { eraseLeftReasons } from '../edits/reasons';
import { createEditTables, markEarlierCorrections } from '../edits/tables';
import { createFavoriteTables } from '../favorites/tables';
import { createMediaTables, createUploadTotals } from '../media/tables';
import { addSuspensions, createModerationTables } from '../moderation/tables';
import { supersedeRepeatedReviews } from '../reviews/superseded';
import { allowSpareReviews, createReviewTables } from '../reviews/tables';
import { createVisitTables } from '../visits/tables';
import { createWeatherTables } from '../weather/tables';
import { addFactColumns, createRevisionLog, createSpotTables } from '../spots/tables';
import { createStarterTables } from '../starter/tables';
import { createSystemTables } from '../system/tables';
import { createZoneTables } from '../zones/tables';
import type { Db } from './tables';

/** Run in this order, each once. A released migration is never renamed or changed: add another. */
export const MIGRATIONS: Record<string, (db: Db) => Promise<void>> = {
  system: createSystemTables,
  spots: createSpotTables,
  accounts: createAccountTables,
  content: createContentTables,
  media: createMediaTables,
  visits: createVisitTables,
  favorites: createFavoriteTables,
  reviews: createReviewTables,
  edits: createEditTables,
  weather: createWeatherTables,
  board: createBoardTables,
  chat: createChatTables,
  alerts: createAlertTables,
  moderation: createModerationTables,
  spotFacts: addFactColumns,
  revisionLog: createRevisionLog,
  zones: createZoneTables,
  starterLists: createStarterTables,
  spareReviews: allowSpareReviews,
  earlierCorrections: markEarlierCorrections,
  accountLimits: addAccountLimits,
  nicknameLooks: noteNicknameLooks,
  suspensions: addSuspensions,
  leftReasons: eraseLeftReasons,
  uploadTotals: createUploadTotals,
  unseenAlerts: addUnseenAlerts,
  supersededReviews: supersedeRepeatedReviews,
};
