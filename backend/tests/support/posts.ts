import { sql } from 'drizzle-orm';

import { queryAsOwner, twoFriends } from './builders';
import { aPhoto, upload } from './files';

export async function anUploadedPhoto(member) {
  return upload(member, await aPhoto(40, 30).toBuffer());
}

export function publish(member, kind, files = [], fields = {}) {
  return member.http.post('/posts').send({ kind, media_ids: files.map(({ id }) => id), ...fields });
}

/** Two friends, and a post with a photo by Asha. */
export async function aPost(kind = 'moment') {
  const { asha, bilal } = await twoFriends();
  const photo = await anUploadedPhoto(asha);
  const { body: post } = await publish(asha, kind, [photo], { text: 'Sunrise' }).expect(200);

  return { asha, bilal, photo, post, path: `/posts/${post.id}` };
}

export async function comment(member, post, body = 'Lovely') {
  const response = await member.http.post(`/posts/${post.id}/comments`).send({ body });

  return response.body;
}

export async function report(member, target_type, target, reason = 'Spam', fields = {}) {
  const { body } = await member.http
    .post('/reports')
    .send({ target_type, target_id: target.id, reason, ...fields });

  return body;
}

export function agePost(post, hours) {
  const age = sql`make_interval(hours => ${hours})`;

  return queryAsOwner(sql`
    update posts set created_at = created_at - ${age}, expires_at = expires_at - ${age}
    where id = ${post.id}`);
}
