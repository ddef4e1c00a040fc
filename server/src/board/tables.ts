import type { PostCategory } from '@waterspot/core/board/inputs';
import type { Generated } from 'kysely';
import { contentTable, type ContentColumns } from '../content/tables';
import { required, userColumn, zeroAtFirst } from '../db/columns';
import type { Db } from '../db/tables';

export interface PostsTable extends ContentColumns {
  category: PostCategory;
  title: string;
  body: string;
  spotId: string | null;
  /** A JSON array. */
  mediaIds: string;
  likeCount: Generated<number>;
  editedAt: number | null;
}

export interface BoardTables {
  posts: PostsTable;
  comments: ContentColumns & { postId: string; body: string; likeCount: Generated<number> };
  likes: { userId: string; targetType: 'post' | 'comment'; targetId: string };
}

export async function createBoardTables(db: Db): Promise<void> {
  await contentTable(db, 'posts')
    .addColumn('category', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('spotId', 'text', (column) => column.references('spots.id'))
    .addColumn('mediaIds', 'text', required)
    .addColumn('likeCount', 'integer', zeroAtFirst)
    .addColumn('editedAt', 'bigint')
    .execute();
  await db.schema.createIndex('postsByCategory').on('posts').columns(['category', 'id']).execute();
  await db.schema.createIndex('postsBySpot').on('posts').columns(['spotId', 'id']).execute();
  await db.schema.createIndex('postsByAuthor').on('posts').columns(['authorId', 'id']).execute();

  await contentTable(db, 'comments')
    .addColumn('postId', 'text', (column) => column.notNull().references('posts.id'))
    .addColumn('body', 'text', required)
    .addColumn('likeCount', 'integer', zeroAtFirst)
    .execute();
  // With the columns of the visibility rule, a post's comments are counted from the index alone.
  await db.schema
    .createIndex('commentsByPost')
    .on('comments')
    .columns(['postId', 'id', 'removed', 'hidden', 'authorId'])
    .execute();
  await db.schema.createIndex('commentsByLikes').on('comments').columns(['postId', 'likeCount desc', 'id']).execute();

  await db.schema
    .createTable('likes')
    .addColumn('userId', 'text', userColumn)
    .addColumn('targetType', 'text', required)
    .addColumn('targetId', 'text', required)
    .addPrimaryKeyConstraint('likesKey', ['userId', 'targetType', 'targetId'])
    .execute();
}
