import { randomUUID } from 'node:crypto';

import { mapAsync, uniq, zip } from 'es-toolkit';

import type { ServerOptions } from '../../src/context';
import { minutesFromNow } from '../../src/db/columns';
import { conversations, members } from '../../src/modules/conversations/conversations.tables';
import { messages } from '../../src/modules/messages/messages.tables';
import { messageResponses } from '../../src/modules/messages/responses.tables';
import { CHAT_SCRIPTS, type ChatScript } from './chatScripts';
import type { SamplePeople } from './people';
import { storeSunset } from './sunset';

const WEEK_IN_MINUTES = 7 * 24 * 60;

export async function loadSampleChats(server: ServerOptions, people: SamplePeople): Promise<void> {
  for (const script of CHAT_SCRIPTS) await insertChat(server, people, script);
}

async function insertChat(
  server: ServerOptions,
  people: SamplePeople,
  { title, lines }: ChatScript,
): Promise<void> {
  const conversation_id = randomUUID();
  const joined_at = minutesFromNow(-WEEK_IN_MINUTES);
  const ids = lines.map(() => randomUUID());
  const memberIds = uniq(lines.map(([, sender]) => people[sender])).sort();

  const rows = await mapAsync(lines, async ([minutesAgo, sender, content, ...extras], index) => ({
    id: ids[index],
    conversation_id,
    sender_id: people[sender],
    client_id: randomUUID(),
    ...(typeof content === 'string'
      ? { body: content }
      : { card: content(uniq([people[sender], ...memberIds])) }),
    reply_to_id: extras.includes('reply') ? ids[index - 1] : null,
    attachment_id: extras.includes('photo') ? await storeSunset(server, people[sender]) : null,
    sent_at: minutesFromNow(-minutesAgo),
    revision: index + 1,
  }));
  const responses = zip(ids, lines).flatMap(([message_id, [, , , ...extras]]) =>
    extras
      .filter(extra => typeof extra !== 'string')
      .map(([by, response]) => ({
        message_id,
        profile_id: people[by],
        ...(response === 'paid' ? { paid: true } : { emoji: response }),
      })),
  );
  const active_at = rows.at(-1)?.sent_at;

  // One transaction has one `now()`, so each mark lands exactly on its message.
  await server.database.asOwner.transaction(async db => {
    await db.insert(conversations).values({
      id: conversation_id,
      ...(title ? { kind: 'group', title } : { kind: 'direct', pair: memberIds }),
      created_by: people.aarav,
      created_at: joined_at,
      active_at,
      revision: rows.length,
    });
    for (const profile_id of memberIds) {
      await db.insert(members).values({
        conversation_id,
        profile_id,
        role: title && profile_id === people.aarav ? 'admin' : 'member',
        joined_at,
        last_delivered_at: active_at,
        last_read_at: rows.findLast(row => row.sender_id === profile_id)?.sent_at,
      });
    }
    await db.insert(messages).values(rows);
    for (const response of responses) await db.insert(messageResponses).values(response);
  });
}
