import path from 'node:path';

import type { PostKind } from '@tapri/contract';
import { eq, sql } from 'drizzle-orm';
import { noop } from 'es-toolkit';

import { actAs, type Actor } from '../../src/actor';
import type { MediaStore } from '../../src/adapters/mediaStore';
import type { ServerOptions } from '../../src/context';
import { recordUpload, storeFile } from '../../src/modules/media/media.service';
import { inScratchFolder } from '../../src/modules/media/scratchFolder';
import { fileReport } from '../../src/modules/moderation/reports.service';
import { addComment } from '../../src/modules/posts/comments.service';
import { createPost } from '../../src/modules/posts/posts.service';
import { posts } from '../../src/modules/posts/posts.tables';
import { recordView, setLiked } from '../../src/modules/posts/visitors.service';
import { profiles } from '../../src/modules/profiles/profiles.tables';
import type { SampleHandle } from '../testLogins';
import type { SamplePeople } from './people';
import { drawScene, type SceneName } from './scenes';

interface SamplePost {
  kind: PostKind;
  by: SampleHandle;
  hoursAgo: number;
  text?: string;
  photos?: SceneName[];
  video?: SceneName;
  /** Who liked it or, for an Update, viewed it. */
  fans?: SampleHandle[];
  comments?: [by: SampleHandle, body: string][];
  reports?: [by: SampleHandle, reason: string][];
}

const POSTS: SamplePost[] = [
  {
    kind: 'moment',
    by: 'zoya',
    hoursAgo: 2,
    text: 'Nandi Hills at 6 am. Worth the alarm.',
    photos: ['sunrise', 'tea', 'skyline'],
    fans: ['aarav', 'meera'],
    comments: [
      ['meera', 'take me along next time'],
      ['aarav', 'that sky 😍'],
    ],
  },
  {
    kind: 'moment',
    by: 'kabir',
    hoursAgo: 20,
    text: "Last paper done. Who's in for dosa?",
    fans: ['meera'],
    comments: [['aarav', 'in. 8 sharp?']],
  },
  { kind: 'moment', by: 'rohan', hoursAgo: 30, text: 'मुन्नार की सुबह ☕', photos: ['tea'] },
  { kind: 'moment', by: 'aarav', hoursAgo: 52, text: 'Goa!', photos: ['beach'], fans: ['zoya'] },
  {
    kind: 'moment',
    by: 'kabir',
    hoursAgo: 70,
    text: 'Send me ₹500 and get ₹5,000 back by Friday. Trust me.',
    reports: [['meera', 'Scam or fraud']],
  },
  { kind: 'update', by: 'meera', hoursAgo: 3, text: 'Terrace nights', photos: ['skyline'] },
  { kind: 'update', by: 'meera', hoursAgo: 1, video: 'beach' },
  { kind: 'update', by: 'zoya', hoursAgo: 4, photos: ['sunrise'] },
  { kind: 'update', by: 'kabir', hoursAgo: 2, photos: ['beach'], fans: ['aarav'] },
  { kind: 'update', by: 'aarav', hoursAgo: 6, photos: ['tea'], fans: ['meera', 'rohan'] },
  {
    kind: 'clip',
    by: 'meera',
    hoursAgo: 5,
    text: 'Golden hour from the hostel terrace',
    video: 'sunrise',
    fans: ['zoya', 'rohan', 'kabir'],
    comments: [['rohan', 'क्या बात है']],
  },
  { kind: 'clip', by: 'zoya', hoursAgo: 26, text: 'Gokarna', video: 'beach', fans: ['meera'] },
  { kind: 'clip', by: 'aarav', hoursAgo: 49, text: 'Moonrise over MG Road', video: 'skyline' },
];

export async function loadSamplePosts(server: ServerOptions, people: SamplePeople): Promise<void> {
  await server.database.asOwner
    .update(profiles)
    .set({ role: 'moderator' })
    .where(eq(profiles.id, people.nisha));

  for (const sample of POSTS) await loadPost(server, people, sample);
}

async function loadPost(
  server: ServerOptions,
  people: SamplePeople,
  sample: SamplePost,
): Promise<void> {
  const { database, mediaStore } = server;
  const { kind, text, fans = [], comments = [], reports = [] } = sample;

  function as<Result>(handle: SampleHandle, work: (me: Actor) => Promise<Result>): Promise<Result> {
    return actAs(people[handle], server, { emit: noop })(work);
  }

  const { id } = await as(sample.by, async me =>
    createPost(me, { kind, text, media_ids: await uploadFilesOf(me, mediaStore, sample) }),
  );
  for (const fan of fans)
    await as(fan, me => (kind === 'update' ? recordView(me, id) : setLiked(me, id, true)));
  for (const [by, body] of comments) await as(by, me => addComment(me, id, { body }));
  for (const [by, reason] of reports)
    await as(by, me => fileReport(me, { target_type: 'post', target_id: id, reason }));

  const age = sql`make_interval(hours => ${sample.hoursAgo})`;
  await database.asOwner
    .update(posts)
    .set({ created_at: sql`created_at - ${age}`, expires_at: sql`expires_at - ${age}` })
    .where(eq(posts.id, id));
}

function uploadFilesOf(
  me: Actor,
  store: MediaStore,
  { kind, photos = [], video }: SamplePost,
): Promise<string[]> {
  async function upload(file: string, posterPath?: string): Promise<string> {
    const incoming = { path: file, name: path.basename(file), posterPath };

    return (await storeFile(store, incoming, stored => recordUpload(me, stored))).id;
  }

  return inScratchFolder(async folder => {
    if (video) {
      const poster = path.join(folder, 'poster.jpg');

      await drawScene(video, 432, 768).toFile(poster);
      return [await upload(path.join(__dirname, 'videos', `${video}.mp4`), poster)];
    }

    const ids: string[] = [];
    for (const scene of photos) {
      const file = path.join(folder, `${scene}.jpg`);

      await drawScene(scene, 1080, kind === 'update' ? 1920 : 810).toFile(file);
      ids.push(await upload(file));
    }
    return ids;
  });
}
