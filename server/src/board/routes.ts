import {
  commentFormSchema,
  commentQuerySchema,
  likeTargetSchema,
  newCommentSchema,
  newPostSchema,
  postChangesSchema,
  postQuerySchema,
} from '@waterspot/core/board/inputs';
import {
  commentPageSchema,
  commentSchema,
  likeSchema,
  postPageSchema,
  postSchema,
} from '@waterspot/core/board/replies';
import { idSchema } from '@waterspot/core/paging';
import { z } from 'zod';
import { ANYONE, memberOf, MEMBERS } from '../accounts/access';
import { writeKeyOf } from '../content/receipts';
import type { Context } from '../context';
import { NO_CONTENT, type Api } from '../http/api';
import { requireVisible } from './entries';
import { addLike, readLike, withdrawLikes } from './likes';
import { listComments, readComment } from './readComments';
import { listPosts, readPost } from './readPosts';
import { publishComment, removeComment, reviseComment } from './writeComments';
import { publishPost, removePost, retagPosts, revisePost } from './writePosts';

const tags = ['board'];
const params = z.object({ id: idSchema });

function postRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.get(
    '/posts',
    {
      config: ANYONE,
      schema: {
        summary: 'List posts, newest first',
        tags,
        querystring: postQuerySchema,
        response: { 200: postPageSchema },
      },
    },
    (request) => {
      const { mine, ...query } = request.query;
      return listPosts(db, request.viewer, { ...query, authorId: mine ? memberOf(request).id : undefined });
    },
  );

  api.get(
    '/posts/:id',
    { config: ANYONE, schema: { summary: 'Read a post', tags, params, response: { 200: postSchema } } },
    (request) => readPost(db, request.viewer, request.params.id),
  );

  api.post(
    '/posts',
    { config: MEMBERS, schema: { summary: 'Write a post', tags, body: newPostSchema, response: { 201: postSchema } } },
    async (request, reply) => {
      const id = await publishPost(context, memberOf(request), request.body, writeKeyOf(request));
      return reply.code(201).send(await readPost(db, request.viewer, id));
    },
  );

  api.patch(
    '/posts/:id',
    {
      config: MEMBERS,
      schema: { summary: 'Edit your post', tags, params, body: postChangesSchema, response: { 200: postSchema } },
    },
    async (request) => {
      await revisePost(context, memberOf(request), request.params.id, request.body);
      return readPost(db, request.viewer, request.params.id);
    },
  );

  api.delete(
    '/posts/:id',
    { config: MEMBERS, schema: { summary: 'Delete your post', tags, params, response: NO_CONTENT } },
    async (request, reply) => {
      await removePost(context, memberOf(request), request.params.id);
      return reply.code(204).send();
    },
  );
}

function commentRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.get(
    '/comments',
    {
      config: ANYONE,
      schema: {
        summary: "List a post's comments: BEST, then oldest first",
        tags,
        querystring: commentQuerySchema,
        response: { 200: commentPageSchema },
      },
    },
    ({ viewer, query }) => listComments(db, viewer, query),
  );

  api.post(
    '/comments',
    {
      config: MEMBERS,
      schema: { summary: 'Comment on a post', tags, body: newCommentSchema, response: { 201: commentSchema } },
    },
    async (request, reply) => {
      const id = await publishComment(context, memberOf(request), request.body, writeKeyOf(request));
      return reply.code(201).send(await readComment(db, memberOf(request), id));
    },
  );

  api.patch(
    '/comments/:id',
    {
      config: MEMBERS,
      schema: { summary: 'Edit your comment', tags, params, body: commentFormSchema, response: { 200: commentSchema } },
    },
    async (request) => {
      await reviseComment(context, memberOf(request), request.params.id, request.body.body);
      return readComment(db, memberOf(request), request.params.id);
    },
  );

  api.delete(
    '/comments/:id',
    { config: MEMBERS, schema: { summary: 'Delete your comment', tags, params, response: NO_CONTENT } },
    async (request, reply) => {
      await removeComment(context, memberOf(request), request.params.id);
      return reply.code(204).send();
    },
  );
}

function likeRoutes(api: Api, { db }: Context): void {
  api.get(
    '/likes',
    {
      config: ANYONE,
      schema: {
        summary: 'Read the likes of a post or comment',
        tags,
        querystring: likeTargetSchema,
        response: { 200: likeSchema },
      },
    },
    ({ viewer, query }) => readLike(db, viewer, query),
  );

  api.post(
    '/likes',
    {
      config: MEMBERS,
      schema: { summary: 'Like a post or comment, once', tags, body: likeTargetSchema, response: { 201: likeSchema } },
    },
    async (request, reply) => {
      const { viewer, body } = request;
      await requireVisible(db, viewer, body.targetType, body.targetId);
      await db.transaction().execute((trx) => addLike(trx, memberOf(request).id, body));
      return reply.code(201).send(await readLike(db, viewer, body));
    },
  );

  api.delete(
    '/likes',
    {
      config: MEMBERS,
      schema: { summary: 'Take your like back', tags, querystring: likeTargetSchema, response: NO_CONTENT },
    },
    async (request, reply) => {
      await db.transaction().execute((trx) => withdrawLikes(trx, memberOf(request).id, request.query));
      return reply.code(204).send();
    },
  );
}

export function boardRoutes(api: Api, context: Context): void {
  postRoutes(api, context);
  commentRoutes(api, context);
  likeRoutes(api, context);
  context.events.on('memberLeaving', ({ writer, userId }) => withdrawLikes(writer.trx, userId));
  context.events.on('spotRetired', ({ writer, spotId, twin }) => retagPosts(writer.trx, spotId, twin.id));
}
