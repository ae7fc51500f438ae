import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { eq, sql, type SQL } from 'drizzle-orm';

import type { ServerOptions } from '../../src/context';
import { firstOrNotFound } from '../../src/db/rows';
import { conversations } from '../../src/modules/conversations/conversations.tables';
import { chatPreferences } from '../../src/modules/conversations/preferences.tables';
import { storeFile } from '../../src/modules/media/media.service';
import { attachments } from '../../src/modules/media/media.tables';
import { inScratchFolder } from '../../src/modules/media/scratchFolder';
import type { SamplePeople } from './people';
import { synthesise } from './tunes';

const RIFF = {
  notes: [196, 220, 262, 220, 294, 262],
  overtones: [1, 2, 3],
  secondsPerNote: 0.75,
  rounds: 2,
};
const RIFF_WAVEFORM = [
  40, 72, 55, 88, 60, 95, 66, 48, 82, 58, 90, 52, 76, 100, 64, 85, 70, 50, 36, 26, 18, 12, 6, 2,
];
const LAB_NOTES =
  'Unit 4: normalisation\n\n1NF: one value a cell\n2NF: no partial dependency\n3NF: no transitive dependency\n';

interface SampleFile {
  name: string;
  bytes: Buffer;
  waveform?: number[];
}

/** Adds a voice note and a document to the sample chats, and pins, mutes and archives some. */
export async function loadSampleChatTools(
  server: ServerOptions,
  { aarav, rohan, kabir, zoya }: SamplePeople,
): Promise<void> {
  const db = server.database.asOwner;

  async function chatWhere(filter: SQL): Promise<string> {
    return firstOrNotFound(await db.select().from(conversations).where(filter)).id;
  }

  const withRohan = await chatWhere(eq(conversations.pair, [aarav, rohan].sort()));
  const withZoya = await chatWhere(eq(conversations.pair, [aarav, zoya].sort()));
  const lab = await chatWhere(eq(conversations.title, 'DBMS Lab B2'));
  const goa = await chatWhere(eq(conversations.title, 'Goa Plan 🌴'));

  await sendFile(server, rohan, withRohan, {
    name: 'voice-note.wav',
    bytes: await synthesise(RIFF),
    waveform: RIFF_WAVEFORM,
  });
  await sendFile(server, kabir, lab, { name: 'unit-4-notes.txt', bytes: Buffer.from(LAB_NOTES) });
  await db.insert(chatPreferences).values([
    { profile_id: aarav, conversation_id: goa, pinned: true },
    { profile_id: aarav, conversation_id: lab, muted: true },
    { profile_id: aarav, conversation_id: withZoya, archived: true },
  ]);
}

function sendFile(
  { database: { asOwner }, mediaStore }: ServerOptions,
  sender_id: string,
  conversation_id: string,
  { bytes, ...fields }: SampleFile,
): Promise<void> {
  return inScratchFolder(async folder => {
    const path = join(folder, fields.name);
    await writeFile(path, bytes);

    const stored = await storeFile(mediaStore, { ...fields, path }, file =>
      asOwner.insert(attachments).values({ ...file, owner_id: sender_id }),
    );
    const draft = JSON.stringify({
      sender_id,
      conversation_id,
      client_id: randomUUID(),
      attachment_id: stored.id,
    });
    await asOwner.execute(sql`select send_message(json_populate_record(null::messages, ${draft}))`);
  });
}
