import { commentSchema, type Comment, type List, type NewComment } from '@tapri/contract';

import type { Api } from '@shared/services/api';
import { nullIfNotFound } from '@shared/services/apiError';
import { readList } from '@shared/services/lists';

export const commentService = {
  async list(api: Api, postId: string, cursor?: string): Promise<List<Comment>> {
    const response = await api.get(`/posts/${postId}/comments`, { params: { cursor } });
    return readList(commentSchema, response.data);
  },

  async add(api: Api, postId: string, draft: NewComment): Promise<Comment> {
    const response = await api.post(`/posts/${postId}/comments`, draft);
    return commentSchema.parse(response.data);
  },

  async delete(api: Api, id: string): Promise<void> {
    await api.delete(`/comments/${id}`).catch(nullIfNotFound);
  },
};
