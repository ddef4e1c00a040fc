import type { LikeTarget, NewComment, NewPost, PostChanges, PostFilter } from '@waterspot/core/board/inputs';
import type { Post, PostComment } from '@waterspot/core/board/replies';
import type { Paged } from '@waterspot/core/paging';
import { onceBy } from '@/utils/writeKey';
import { http } from './http';

// A post's id can come from a link.
const postPath = (id: string): string => `/posts/${encodeURIComponent(id)}`;

export async function askForPosts(filter: PostFilter, cursor: string | undefined): Promise<Paged<Post>> {
  return (await http.get<Paged<Post>>('/posts', { params: { ...filter, cursor } })).data;
}

export async function askForPost(id: string): Promise<Post> {
  return (await http.get<Post>(postPath(id))).data;
}

export async function sendPost(post: NewPost, writeKey: string): Promise<Post> {
  return (await http.post<Post>('/posts', post, onceBy(writeKey))).data;
}

export async function sendPostChanges(id: string, changes: PostChanges): Promise<Post> {
  return (await http.patch<Post>(postPath(id), changes)).data;
}

export async function withdrawPost(id: string): Promise<void> {
  await http.delete(postPath(id));
}

export async function askForComments(postId: string, cursor: string | undefined): Promise<Paged<PostComment>> {
  return (await http.get<Paged<PostComment>>('/comments', { params: { postId, cursor } })).data;
}

export async function sendComment(comment: NewComment, writeKey: string): Promise<void> {
  await http.post('/comments', comment, onceBy(writeKey));
}

export async function sendCommentChange(id: string, body: string): Promise<void> {
  await http.patch(`/comments/${id}`, { body });
}

export async function withdrawComment(id: string): Promise<void> {
  await http.delete(`/comments/${id}`);
}

export async function sendLike(target: LikeTarget, liked: boolean): Promise<void> {
  await (liked ? http.post('/likes', target) : http.delete('/likes', { params: target }));
}
