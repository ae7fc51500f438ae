import { randomUUID } from 'node:crypto';

import type { ServerOptions } from '../../src/context';
import { minutesFromNow } from '../../src/db/columns';
import type { Queries } from '../../src/db/database';
import { conversations, members } from '../../src/modules/conversations/conversations.tables';
import { messages } from '../../src/modules/messages/messages.tables';
import type { SampleHandle } from '../testLogins';
import type { SamplePeople } from './people';

type Line = [minutesAgo: number, sender: SampleHandle, body: string];

const WEEK_IN_MINUTES = 7 * 24 * 60;

const CHATS: Line[][] = [
  [
    [1500, 'aarav', 'did you get the DBMS notes?'],
    [1490, 'meera', 'yes! sending tonight'],
    [14, 'meera', 'Church Street at 8?'],
    [11, 'aarav', "done, let's share an auto"],
    [6, 'meera', 'leaving in 10'],
  ],
  [
    [95, 'zoya', 'watch this first https://en.wikipedia.org/wiki/Dangal_(film)'],
    [90, 'aarav', 'See you at the metro gate'],
  ],
  [
    [1700, 'rohan', 'चाय पीने चलें? ☕'],
    [1690, 'aarav', 'पाँच मिनट में आया'],
  ],
];

export async function loadSampleChats(
  { database }: ServerOptions,
  people: SamplePeople,
): Promise<void> {
  for (const lines of CHATS) {
    await database.asOwner.transaction(db => insertChat(db, people, lines));
  }
}

async function insertChat(db: Queries, people: SamplePeople, lines: Line[]): Promise<void> {
  const conversation_id = randomUUID();
  const joined_at = minutesFromNow(-WEEK_IN_MINUTES);

  const rows = lines.map(([minutesAgo, sender, body], index) => ({
    conversation_id,
    sender_id: people[sender],
    client_id: randomUUID(),
    body,
    sent_at: minutesFromNow(-minutesAgo),
    revision: index + 1,
  }));
  const memberIds = [...new Set(rows.map(row => row.sender_id))].sort();
  const active_at = rows.at(-1)?.sent_at;

  await db.insert(conversations).values({
    id: conversation_id,
    kind: 'direct',
    pair: memberIds,
    created_by: people.aarav,
    created_at: joined_at,
    active_at,
    revision: rows.length,
  });
  await db.insert(members).values(
    memberIds.map(profile_id => ({
      conversation_id,
      profile_id,
      joined_at,
      last_delivered_at: active_at,
      last_read_at: rows.findLast(row => row.sender_id === profile_id)?.sent_at,
    })),
  );
  await db.insert(messages).values(rows);
}
