import type { CallMedia } from '@tapri/contract';
import { eq } from 'drizzle-orm';

import type { ServerOptions } from '../../src/context';
import { minutesFromNow } from '../../src/db/columns';
import { firstOrNotFound } from '../../src/db/rows';
import { callParticipants, calls } from '../../src/modules/calls/calls.tables';
import { conversations } from '../../src/modules/conversations/conversations.tables';
import type { SampleHandle } from '../testLogins';
import type { SamplePeople } from './people';

type SampleCall = [
  minutesAgo: number,
  from: SampleHandle,
  to: SampleHandle,
  media: CallMedia,
  status: 'ended' | 'missed' | 'declined',
  minutes: number,
];

const CALLS: SampleCall[] = [
  [40, 'meera', 'aarav', 'audio', 'missed', 0],
  [180, 'zoya', 'aarav', 'audio', 'ended', 3],
  [320, 'aarav', 'meera', 'video', 'ended', 24],
  [1480, 'aarav', 'zoya', 'video', 'declined', 0],
  [1650, 'rohan', 'aarav', 'audio', 'ended', 65],
];

export async function loadSampleCalls(
  { database: { asOwner } }: ServerOptions,
  people: SamplePeople,
): Promise<void> {
  for (const [minutesAgo, from, to, media, status, minutes] of CALLS) {
    const times = { started_at: minutesFromNow(-minutesAgo), duration_s: minutes * 60 };
    const ended_at = minutesFromNow(minutes - minutesAgo);

    const chat = await asOwner
      .select({ conversation_id: conversations.id, kind: conversations.kind })
      .from(conversations)
      .where(eq(conversations.pair, [people[from], people[to]].sort()))
      .then(firstOrNotFound);
    const { id: call_id } = await asOwner
      .insert(calls)
      .values({ ...chat, ...times, media, status, ended_at, started_by: people[from] })
      .returning()
      .then(firstOrNotFound);

    await asOwner.insert(callParticipants).values([
      { ...times, call_id, profile_id: people[from], state: 'left' },
      { ...times, call_id, profile_id: people[to], state: status === 'ended' ? 'left' : status },
    ]);
  }
}
