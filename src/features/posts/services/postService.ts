import {
  postSchema,
  postVisitorSchema,
  type FeedQuery,
  type List,
  type NewPost,
  type Post,
  type PostText,
  type PostVisitor,
} from '@tapri/contract';

import type { Api } from '@shared/services/api';
import { nullIfNotFound } from '@shared/services/apiError';
import { readList } from '@shared/services/lists';

export type Visits = 'likes' | 'views';

export const postService = {
  async list(api: Api, feed: FeedQuery, cursor?: string): Promise<List<Post>> {
    const response = await api.get('/posts', { params: { ...feed, cursor } });
    return readList(postSchema, response.data);
  },

  /** Null when the post has gone, or is not for this member. */
  async find(api: Api, id: string): Promise<Post | null> {
    const response = await api.get(`/posts/${id}`).catch(nullIfNotFound);
    return response && postSchema.parse(response.data);
  },

  async create(api: Api, draft: NewPost): Promise<Post> {
    const response = await api.post('/posts', draft);
    return postSchema.parse(response.data);
  },

  async edit(api: Api, id: string, changes: PostText): Promise<Post> {
    const response = await api.patch(`/posts/${id}`, changes);
    return postSchema.parse(response.data);
  },

  async delete(api: Api, id: string): Promise<void> {
    await api.delete(`/posts/${id}`).catch(nullIfNotFound);
  },

  /** Cancels a post or a comment by its client id, whether or not it has arrived. */
  async withdraw(api: Api, clientId: string): Promise<void> {
    await api.put(`/withdrawals/${clientId}`);
  },

  async setLiked(api: Api, id: string, isLiked: boolean): Promise<void> {
    await api.request({ method: isLiked ? 'put' : 'delete', url: `/posts/${id}/like` });
  },

  async recordView(api: Api, id: string): Promise<void> {
    await api.put(`/posts/${id}/view`);
  },

  async listVisitors(
    api: Api,
    id: string,
    visits: Visits,
    cursor?: string,
  ): Promise<List<PostVisitor>> {
    const response = await api.get(`/posts/${id}/${visits}`, { params: { cursor } });
    return readList(postVisitorSchema, response.data);
  },
};
