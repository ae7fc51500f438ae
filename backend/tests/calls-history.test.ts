import { createHmac } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { readSettings } from '../src/config/settings';
import { aChat, aMember, itemsOf } from './support/builders';
import { anActiveCall, aRingingCall, dial, hangUp } from './support/calls';
import { withServer } from './support/server';

const TURN = { urls: ['turn:turn.tapri.test:3478'], secret: 'shared with coturn' };

withServer({ turn: TURN });

async function unseenBy(member) {
  return (await member.http.get('/calls/unseen')).body.count;
}

test('the history comes in pages, newest first', async () => {
  const { asha, chat, ashaPhone } = await aChat();
  const ids = [];
  while (ids.length < 32) ids.unshift((await hangUp(ashaPhone, await dial(ashaPhone, chat))).id);

  const { body: first } = await asha.http.get('/calls');
  const rest = await itemsOf(asha, `/calls?cursor=${first.next_cursor}`);

  expect([...first.items, ...rest].map(call => call.id)).toEqual(ids);
});

test('the missed filter leaves out answered calls', async () => {
  const { bilal, chat, call, ashaPhone } = await anActiveCall();
  await hangUp(ashaPhone, call);

  const missed = await hangUp(ashaPhone, await dial(ashaPhone, chat));

  expect(await itemsOf(bilal, '/calls?filter=missed')).toMatchObject([{ id: missed.id }]);
});

test('a missed call counts for the person who was rung, until they have seen it', async () => {
  const { asha, bilal, call, ashaPhone } = await aRingingCall();
  await hangUp(ashaPhone, call);
  expect([await unseenBy(asha), await unseenBy(bilal)]).toEqual([0, 1]);

  await bilal.http.delete('/calls/unseen');

  expect(await unseenBy(bilal)).toBe(0);
});

test("a relay credential is signed with coturn's secret and lasts four hours", async () => {
  const [{ urls, username, credential }] = await itemsOf(await aMember(), '/calls/ice-servers');

  expect(urls).toEqual(TURN.urls);
  expect(credential).toBe(createHmac('sha1', TURN.secret).update(username).digest('base64'));
  expect((parseInt(username) - Date.now() / 1000) / 3600).toBeCloseTo(4, 1);
});

test('a relay address in the wrong form is named at start-up', () => {
  expect(() => readSettings({ TURN_URLS: 'turn://turn.tapri.test' })).toThrow(
    'must look like turn:host:3478',
  );
});

describe('the database', () => {
  test.each(['calls', 'call_participants'])("hides other people's %s", async table => {
    const { asha } = await anActiveCall();
    const everything = sql`select * from ${sql.identifier(table)}`;

    expect(await asha.query(everything)).not.toEqual([]);
    expect(await (await aMember()).query(everything)).toEqual([]);
  });

  test('lets nobody answer for someone else', async () => {
    const { asha } = await aRingingCall();

    const answering = asha.query(sql`update call_participants set state = 'joined'`);

    await expect(answering).rejects.toThrow('row-level security');
  });
});
