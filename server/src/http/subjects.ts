import type { Context } from '../context';
import { catalogueRoutes } from '../spots/catalogueRoutes';
import { spotRoutes } from '../spots/routes';
import { systemRoutes } from '../system/routes';
import type { Api } from './api';

/** Every subject's routes. They share one Fastify scope, so a hook that one adds applies to all. */
export const SUBJECTS: readonly ((api: Api, context: Context) => void | Promise<void>)[] = [
  systemRoutes,
  spotRoutes,
  catalogueRoutes,
];
