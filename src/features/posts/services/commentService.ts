import { commentSchema, listOf, type Comment, type List } from '@tapri/contract';

import type { Api } from '@shared/services/api';

export const commentService = {
  async list(api: Api, postId: string, cursor?: string): Promise<List<Comment>> {
    const response = await api.get(`/posts/${postId}/comments`, { params: { cursor } });
    return listOf(commentSchema).parse(response.data);
  },

  async add(api: Api, postId: string, body: string): Promise<void> {
    await api.post(`/posts/${postId}/comments`, { body });
  },

  async delete(api: Api, id: string): Promise<void> {
    await api.delete(`/comments/${id}`);
  },
};
