import type { Post, PostComment } from '@waterspot/core/board/replies';
import { expect } from 'vitest';
import type { TestMember } from './members';

export async function addPost(author: TestMember, fields: object = {}) {
  const reply = await author.post<Post>('/posts', { category: 'free', title: 'A title', body: 'A body', ...fields });
  expect(reply.status, reply.text).toBe(201);
  return reply.body;
}

export async function addComment(author: TestMember, postId: string, body = 'A comment') {
  const reply = await author.post<PostComment>('/comments', { postId, body });
  expect(reply.status, reply.text).toBe(201);
  return reply.body;
}

export const like = (member: TestMember, targetType: 'post' | 'comment', targetId: string) =>
  member.post('/likes', { targetType, targetId });
