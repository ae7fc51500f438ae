import { randomUUID } from 'node:crypto';

import { PAISE_PER_RUPEE, splitByWeight, splitEvenly, type Card } from '@tapri/contract';
import { eq, sql } from 'drizzle-orm';
import { noop } from 'es-toolkit';

import { actAs, type AsMember } from '../../src/actor';
import type { ServerOptions } from '../../src/context';
import { firstOrNotFound } from '../../src/db/rows';
import { pinMessage } from '../../src/modules/conversations/pins.service';
import { changeGroup } from '../../src/modules/groups/details.service';
import { createGroup } from '../../src/modules/groups/groups.service';
import { joinGroup } from '../../src/modules/groups/joining.service';
import { replaceLink, setApproval } from '../../src/modules/groups/links.service';
import { messages } from '../../src/modules/messages/messages.tables';
import { respond } from '../../src/modules/sending/responses.service';
import type { NewRow } from '../../src/modules/sending/send.service';
import type { SamplePeople } from './people';
import { storeSunset } from './sunset';

type Line = [sender: string, card: Card, choices?: Record<string, number>];

/** A group that moved in by its link, with a pin, bills, a poll, plans and someone who asks to join. */
export async function loadSampleHostel(server: ServerOptions, people: SamplePeople): Promise<void> {
  const { aarav, meera, zoya, rohan, kabir, anna } = people;
  const db = server.database.asOwner;
  const as = (id: string): AsMember => actAs(id, server, { emit: noop });

  const { id } = await as(aarav)(me =>
    createGroup(me, { kind: 'group', title: 'B Wing', member_ids: [] }),
  );
  const details = {
    description: 'Second floor. Chai at five, trips when exams allow.',
    avatar_id: await storeSunset(server, aarav),
  };
  await as(aarav)(me => changeGroup(me, id, details));

  const { code } = await as(aarav)(me => replaceLink(me, id));
  for (const joiner of [meera, zoya, rohan, kabir]) await as(joiner)(me => joinGroup(me, code));
  await as(aarav)(me => setApproval(me, id, true));
  await as(anna)(me => joinGroup(me, code));

  async function send(sender_id: string, content: Partial<NewRow>): Promise<string> {
    const draft = { ...content, sender_id, conversation_id: id, client_id: randomUUID() };

    await db.execute(sql`select send_message(${JSON.stringify(draft)})`);
    const sent = await db.select().from(messages).where(eq(messages.client_id, draft.client_id));

    return firstOrNotFound(sent).id;
  }

  const train = await send(meera, { body: 'Train at 6:40, platform 2. Carry your ID' });
  await as(meera)(me => pinMessage(me, { message_id: train, pinned: true }));
  await send(zoya, {
    body: "@aarav you're booking, ~maybe~ *final*. _No_ excuses",
    mentions: [{ handle: 'aarav', profile_id: aarav }],
  });
  await send(rohan, { body: '😂' });
  await send(kabir, { card: { kind: 'sticker', emoji: '🛺' } });

  for (const [sender, card, choices = {}] of [...billsOf(people), ...questionsOf(people)]) {
    const message_id = await send(sender, { card });

    for (const [voter, choice] of Object.entries(choices))
      await as(voter)(me => respond(me, { message_id, choices: [choice] }));
  }
}

/** No bank has these UPI IDs, so Pay can send nobody real money. */
function billsOf({ aarav, meera, zoya, rohan, kabir }: SamplePeople): Line[] {
  const everyone = [aarav, meera, zoya, rohan, kabir];
  const nights = everyone.map(profile_id => ({ profile_id, weight: profile_id === rohan ? 1 : 2 }));
  const paise = (rupees: number): number => rupees * PAISE_PER_RUPEE;

  return [
    [
      meera,
      {
        kind: 'split',
        title: 'Villa',
        upi_id: 'meera@example.invalid',
        shares: splitByWeight(paise(5400), nights),
      },
    ],
    [aarav, { kind: 'split', title: 'Misal', shares: splitEvenly(paise(600), everyone) }],
    [
      meera,
      { kind: 'split', title: 'Chikki', paid_by: zoya, shares: splitEvenly(paise(750), everyone) },
    ],
    [
      kabir,
      {
        kind: 'split',
        title: 'Tempo',
        upi_id: 'kabir@example.invalid',
        shares: splitEvenly(paise(3000), everyone),
      },
    ],
    [rohan, { kind: 'payment', from: rohan, to: meera, paise: paise(1000) }],
  ];
}

function questionsOf({ meera, zoya, rohan, kabir }: SamplePeople): Line[] {
  const inMinutes = (minutes: number): string =>
    new Date(Date.now() + minutes * 60_000).toISOString();
  const point = { lat: 12.9763, lng: 77.5929 };
  const options = ['Nandi Hills', 'Mysuru', 'Stay in and sleep'];

  return [
    [rohan, { kind: 'place', name: 'Cubbon Park', ...point }],
    [
      rohan,
      {
        kind: 'plan',
        title: 'Picnic',
        starts_at: inMinutes(24 * 60),
        place: { name: 'Cubbon Park', point },
      },
      { [zoya]: 0, [meera]: 1, [kabir]: 2 },
    ],
    [
      zoya,
      { kind: 'poll', question: 'Where this weekend?', options, multiple: false },
      { [zoya]: 0, [meera]: 0, [rohan]: 1, [kabir]: 0 },
    ],
    [
      meera,
      {
        kind: 'plan',
        title: 'Chai in 10?',
        starts_at: inMinutes(10),
        place: { name: 'Back gate' },
      },
      { [zoya]: 0, [rohan]: 0, [kabir]: 0 },
    ],
  ];
}
