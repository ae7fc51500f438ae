import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';

import { aChat, historyOf, itemsOf, queryAsOwner } from './support/builders';
import { aPlan, aPoll, RIDE } from './support/cards';
import { deleteAccount, exportOf, purgeAfter } from './support/leaving';
import { withServer } from './support/server';
import { aLivelyGroup } from './support/together';

withServer();

/** Asha has sent the card. */
async function aGroupAsked(card) {
  const scene = await aLivelyGroup();
  const message = await scene.send(scene.asha, card);

  return {
    ...scene,
    message,
    answer: (member, choices) => scene.respond(member, message, { choices }),
    seenBy: async member =>
      (await historyOf(member, scene.group)).find(({ id }) => id === message.id),
  };
}

test('a second vote replaces the first', async () => {
  const { asha, bilal, answer, seenBy } = await aGroupAsked(aPoll());

  await answer(bilal, [0]);
  await answer(bilal, [2]);

  expect((await seenBy(asha)).responses).toMatchObject([{ profile_id: bilal.id, choices: [2] }]);
});

test('a vote reaches the others at once', async () => {
  const { bilal, chitra, answer } = await aGroupAsked(aPoll({ multiple: true }));

  await answer(bilal, [2, 0, 2]);

  expect(await chitra.phone.received('message.responded')).toMatchObject([{ choices: [0, 2] }]);
});

test('a vote can be taken back, and the reaction stays', async () => {
  const { bilal, message, answer, respond } = await aGroupAsked(aPoll());
  await respond(bilal, message, { emoji: '🔥', choices: [0] });

  const { responses } = await answer(bilal, []);

  expect(responses).toEqual([{ profile_id: bilal.id, emoji: '🔥', paid: false }]);
});

test.each([
  ['an option that is not there', aPoll(), [3]],
  ['two options where one is allowed', aPoll(), [0, 1]],
  ['a fourth answer to a plan', aPlan(600), [3]],
  ['an answer to a card that asks nothing', RIDE, [0]],
])('%s is refused', async (_name, card, choices) => {
  const { bilal, answer } = await aGroupAsked(card);

  expect((await answer(bilal, choices)).error.code).toBe('invalid_choice');
});

test.each([
  ['one option', { options: ['Yes'] }, 'invalid_option_count'],
  ['13 options', { options: range(13).map(String) }, 'invalid_option_count'],
  ['an option twice', { options: ['Goa', ' goa'] }, 'repeated_option'],
  ['a blank question', { question: ' ' }, 'invalid_question'],
])('a poll with %s is refused', async (_name, fields, code) => {
  const { message } = await aGroupAsked(aPoll(fields));

  expect(Object.values(message.error.fields)).toEqual([code]);
});

test('a closed poll takes no more votes', async () => {
  const { asha, bilal, message, answer, close } = await aGroupAsked(aPoll());

  await close(asha, message);

  expect((await answer(bilal, [0])).error.code).toBe('poll_closed');
});

test('only its author closes a poll', async () => {
  const { bilal, message, close } = await aGroupAsked(aPoll());

  expect((await close(bilal, message)).error.code).toBe('not_your_message');
});

test('a plan takes no answers an hour after its start', async () => {
  const { bilal, message, answer } = await aGroupAsked(aPlan(10));

  await queryAsOwner(sql`update messages set card = ${aPlan(-61)} where id = ${message.id}`);

  expect((await answer(bilal, [0])).error.code).toBe('plan_over');
});

test('a plan that is already over is not sent', async () => {
  expect((await aGroupAsked(aPlan(-61))).message.error.code).toBe('plan_over');
});

test('the open cards are the coming plans, soonest first, and the open polls', async () => {
  const { asha, bilal, message: poll, send, close } = await aGroupAsked(aPoll());
  const [sooner, later] = [await send(asha, aPlan(10)), await send(asha, aPlan(90))];
  await close(asha, await send(asha, aPoll()));

  const open = await itemsOf(bilal, '/open-cards');

  expect(open.map(({ id }) => id)).toEqual([sooner.id, later.id, poll.id]);
});

test("the open cards leave out a blocked member's", async () => {
  const { asha, bilal } = await aGroupAsked(aPlan(10));

  await bilal.http.put(`/blocks/${asha.id}`);

  expect(await itemsOf(bilal, '/open-cards')).toEqual([]);
});

test('the open cards leave out a direct chat that can take no answer', async () => {
  const { asha, bilal, chat, ashaPhone } = await aChat();
  await ashaPhone.send(chat, null, { card: aPlan(10) });

  await bilal.http.put(`/blocks/${asha.id}`);

  expect(await itemsOf(bilal, '/open-cards')).toEqual([]);
});

test('a direct chat takes no answer once the other person has deleted their account', async () => {
  const { asha, chat, ashaPhone, bilalPhone } = await aChat();
  const { id } = await ashaPhone.send(chat, null, { card: aPoll() });
  await deleteAccount(asha);

  const answer = await bilalPhone.ask('message.respond', { message_id: id, choices: [0] });

  expect(answer).toMatchObject({ error: { code: 'member_unavailable' } });
});

test("a blocked member's vote still counts, so that everyone sees one result", async () => {
  const { bilal, chitra, answer, seenBy } = await aGroupAsked(aPoll());
  await chitra.http.put(`/blocks/${bilal.id}`);

  await answer(bilal, [1]);

  expect((await seenBy(chitra)).responses).toMatchObject([{ choices: [1] }]);
});

test("a member's votes are in their export", async () => {
  const { bilal, answer } = await aGroupAsked(aPoll());
  await answer(bilal, [1]);

  expect((await exportOf(bilal)).json('message-responses.json')).toMatchObject([{ choices: [1] }]);
});

test("the purge takes a deleted member's votes", async () => {
  const { asha, bilal, answer, seenBy } = await aGroupAsked(aPoll());
  await answer(bilal, [1]);

  await deleteAccount(bilal);
  await purgeAfter('1 hour', bilal);

  expect(await seenBy(asha)).not.toHaveProperty('responses');
});
