import { randomUUID } from 'node:crypto';

import { anAttachment, BILAL } from './builders';
import { aList, aServer } from './server';

export function aPost({ author = BILAL, kind = 'moment', ...fields } = {}) {
  const file = anAttachment(kind === 'clip' ? { kind: 'video', duration_s: 10 } : {});

  return {
    id: randomUUID(),
    client_id: randomUUID(),
    author_id: author.id,
    author,
    kind,
    text: 'Sunrise',
    media_urls: [file.url],
    media: [file],
    audience: 'friends',
    hidden: false,
    created_at: new Date().toISOString(),
    edited_at: null,
    expires_at: null,
    like_count: 0,
    comment_count: 0,
    view_count: null,
    liked: false,
    viewed: false,
    ...fields,
  };
}

export function aComment(post, author, fields = {}) {
  return {
    id: randomUUID(),
    client_id: randomUUID(),
    post_id: post.id,
    author_id: author.id,
    author,
    body: 'Lovely',
    created_at: post.created_at,
    ...fields,
  };
}

/** A backend whose feeds hold these posts, newest first. */
export function aServerWithPosts(posts, answers = {}) {
  const server = aServer({
    'GET /posts': ({ kind }) => aList(posts.filter(post => post.kind === kind)),
    ...answers,
  });

  for (const post of posts) {
    server.routes[`GET /posts/${post.id}`] = post;
    server.routes[`PUT /posts/${post.id}/like`] = {};
    server.routes[`PUT /posts/${post.id}/view`] = () => void (post.viewed = true);
  }

  return server;
}
