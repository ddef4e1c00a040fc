import { idSchema, pageQuerySchema } from '@waterspot/core/paging';
import { ownReviewSchema, reviewInputSchema, reviewPageSchema, reviewSchema } from '@waterspot/core/reviews/review';
import { z } from 'zod';
import { ANYONE, memberOf, MEMBERS } from '../accounts/access';
import type { Context } from '../context';
import { NO_CONTENT, type Api } from '../http/api';
import { requireVisibleSpot } from '../spots/lookup';
import { handOverReviews } from './handOver';
import { refreshRating } from './rating';
import { ownReview, reviewsOf } from './readReviews';
import { deleteReview, saveReview } from './writeReviews';

const tags = ['reviews'];
const params = z.object({ id: idSchema });

export function reviewRoutes(api: Api, context: Context): void {
  context.events.on('spotRetired', ({ writer, spotId, twin }) => handOverReviews(writer, spotId, twin.id));
  context.events.on('reviewsModerated', ({ writer, spotId }) => refreshRating(writer, spotId));

  api.get(
    '/spots/:id/reviews',
    {
      config: ANYONE,
      schema: {
        summary: "A spot's reviews, newest first",
        tags,
        params,
        querystring: pageQuerySchema,
        response: { 200: reviewPageSchema },
      },
    },
    async (request) => {
      const spot = await requireVisibleSpot(context, request.viewer, request.params.id);
      return reviewsOf(context.db, request.viewer, spot.id, request.query);
    },
  );

  api.get(
    '/spots/:id/reviews/mine',
    {
      config: MEMBERS,
      schema: { summary: 'Your review of a spot, or null', tags, params, response: { 200: ownReviewSchema } },
    },
    async (request) => ({ review: await ownReview(context.db, memberOf(request), request.params.id) }),
  );

  api.put(
    '/spots/:id/reviews/mine',
    {
      config: MEMBERS,
      schema: {
        summary: 'Write or replace your review of a spot',
        tags,
        params,
        body: reviewInputSchema,
        response: { 200: reviewSchema, 201: reviewSchema },
      },
    },
    async (request, reply) => {
      const { review, created } = await saveReview(context, memberOf(request), request.params.id, request.body);
      return reply.code(created ? 201 : 200).send(review);
    },
  );

  api.delete(
    '/reviews/:id',
    { config: MEMBERS, schema: { summary: 'Delete your review', tags, params, response: NO_CONTENT } },
    async (request, reply) => {
      await deleteReview(context, memberOf(request).id, request.params.id);
      return reply.code(204).send();
    },
  );
}
