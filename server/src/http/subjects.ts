import { guardAccess } from '../accounts/access';
import { accountRoutes } from '../accounts/routes';
import { alertRoutes } from '../alerts/routes';
import { boardRoutes } from '../board/routes';
import { chatRoutes } from '../chat/routes';
import { editRoutes } from '../edits/routes';
import { favoriteRoutes } from '../favorites/routes';
import { mediaRoutes } from '../media/routes';
import { moderationRoutes } from '../moderation/routes';
import { reviewRoutes } from '../reviews/routes';
import { visitRoutes } from '../visits/routes';
import { weatherRoutes } from '../weather/routes';
import { receiptRoutes } from '../content/receipts';
import { writingRoutes } from '../content/writings';
import { memberSpotRoutes } from '../spots/memberRoutes';
import type { Context } from '../context';
import { catalogueRoutes } from '../spots/catalogueRoutes';
import { spotRoutes } from '../spots/routes';
import { searchRoute } from '../spots/searchRoute';
import { followOldLinks } from '../starter/oldLinks';
import { systemRoutes } from '../system/routes';
import { zoneRoutes } from '../zones/routes';
import type { Api } from './api';
import { describeApi } from './openApi';
import { limitRequests } from './requestLimits';

/** Every subject's routes. They share one Fastify scope, so a hook that one adds applies to all. */
export const SUBJECTS: readonly ((api: Api, context: Context) => void | Promise<void>)[] = [
  describeApi,
  guardAccess,
  limitRequests,
  receiptRoutes,
  followOldLinks,
  systemRoutes,
  spotRoutes,
  searchRoute,
  catalogueRoutes,
  zoneRoutes,
  memberSpotRoutes,
  accountRoutes,
  mediaRoutes,
  visitRoutes,
  favoriteRoutes,
  reviewRoutes,
  editRoutes,
  weatherRoutes,
  boardRoutes,
  chatRoutes,
  alertRoutes,
  moderationRoutes,
  writingRoutes,
];
