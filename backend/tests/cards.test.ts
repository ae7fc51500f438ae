import { aChat, aMember, historyOf, itemsOf } from './support/builders';
import { aSplit, PRICE, RIDE } from './support/cards';
import { aGroup } from './support/groups';
import { deleteAccount, exportOf, purgeAfter } from './support/leaving';
import { report } from './support/posts';
import { withServer } from './support/server';
import { columnsHolding } from './support/tables';

withServer();

/** Asha has split a fare with Bilal, in a group that Chitra is in too. */
async function aSentSplit() {
  const scene = await aGroup();
  const ashaPhone = await scene.asha.connect();
  const message = await ashaPhone.send(scene.group, null, {
    card: aSplit([scene.asha, scene.bilal]),
  });

  return {
    ...scene,
    ashaPhone,
    message,
    respond: async (member, change) =>
      (await member.connect()).ask('message.respond', { message_id: message.id, ...change }),
    seenBy: async member => (await historyOf(member, scene.group)).at(-1),
  };
}

test('a plain text message carries none of the optional fields', async () => {
  const { ashaPhone, bilalPhone, chat } = await aChat();

  await ashaPhone.send(chat, 'hi');

  expect(JSON.stringify(await bilalPhone.received('message.new'))).not.toMatch(
    /card|forwarded|responses/,
  );
});

test.each([
  ['a ride card never holds a pickup', RIDE, { pickup: { lat: 12.9, lng: 77.6 } }],
  ['a price card never holds a link', PRICE, { url: 'https://store.example' }],
])('%s', async (_name, card, extra) => {
  const { ashaPhone, bilalPhone, chat } = await aChat();

  await ashaPhone.send(chat, null, { card: { ...card, ...extra } });

  expect((await bilalPhone.received('message.new'))[0].card).toEqual(card);
});

test.each([
  ['someone outside the chat', 'not_in_chat', async () => aSplit([await aMember()])],
  ['one person twice', 'invalid_input', bilal => aSplit([bilal, bilal])],
  [
    'a UPI ID that would change the link',
    'invalid_input',
    bilal => aSplit([bilal], { upi_id: 'asha@bank&am=9' }),
  ],
])('a split with %s is refused', async (_name, code, cardFor) => {
  const { ashaPhone, bilal, chat } = await aChat();

  const answer = await ashaPhone.send(chat, null, { card: await cardFor(bilal) });

  expect(answer.error.code).toBe(code);
});

test('a paid mark stays when its owner then reacts', async () => {
  const { asha, bilal, respond, seenBy } = await aSentSplit();

  await respond(bilal, { paid: true });
  await respond(bilal, { emoji: '🙏' });

  expect((await seenBy(asha)).responses).toEqual([
    { profile_id: bilal.id, emoji: '🙏', paid: true },
  ]);
});

test('someone without a share cannot mark one as paid', async () => {
  const { chitra, respond } = await aSentSplit();

  expect((await respond(chitra, { paid: true })).error.code).toBe('no_share');
});

test('the payee sees that someone whom they blocked has paid', async () => {
  const { asha, bilal, respond, seenBy } = await aSentSplit();
  await asha.http.put(`/blocks/${bilal.id}`);

  await respond(bilal, { paid: true, emoji: '👎' });

  expect((await seenBy(asha)).responses).toMatchObject([{ emoji: null, paid: true }]);
});

test("a blocked member's card is withheld, with the responses to it", async () => {
  const { asha, bilal, chitra, respond, seenBy } = await aSentSplit();
  await respond(bilal, { paid: true });

  await chitra.http.put(`/blocks/${asha.id}`);

  expect(JSON.stringify(await seenBy(chitra))).not.toMatch(/card|responses/);
});

test('deleting for everyone erases a card', async () => {
  const { ashaPhone, bilal, message, seenBy } = await aSentSplit();

  await ashaPhone.ask('message.delete', { message_id: message.id, scope: 'everyone' });

  expect(await seenBy(bilal)).not.toHaveProperty('card');
});

test("a moderator reads a reported card's words, and hiding erases it", async () => {
  const { bilal, message, respond, seenBy } = await aSentSplit();
  await respond(bilal, { emoji: '😮' });
  const filed = await report(bilal, 'message', message);
  const moderator = await aMember({ role: 'moderator' });

  const [{ texts }] = await itemsOf(moderator, '/reports');
  await moderator.http.post(`/reports/${filed.id}/hide`).expect(204);

  expect(texts).toEqual(['Auto · asha@okbank']);
  expect(JSON.stringify(await seenBy(bilal))).not.toMatch(/card|responses/);
});

test("an export holds the member's own cards and responses, and nobody else's", async () => {
  const { asha, bilal, respond } = await aSentSplit();
  await respond(asha, { emoji: '🙏' });
  await respond(bilal, { emoji: '😮' });

  const { json } = await exportOf(asha);

  expect(json('messages.json')[0].card).toEqual(aSplit([asha, bilal]));
  expect(json('message-responses.json')).toMatchObject([{ emoji: '🙏', paid: false }]);
});

test('deleting an account erases the UPI ID in its splits', async () => {
  const { asha, bilal, ashaPhone, chat } = await aChat();
  await ashaPhone.send(chat, null, { card: aSplit([asha, bilal], { upi_id: 'leaver@okbank' }) });
  expect(await columnsHolding('leaver@okbank')).toEqual(['balances.upi_id', 'messages.card']);

  await deleteAccount(asha);
  await purgeAfter('1 hour', asha);

  expect(await columnsHolding('leaver@okbank')).toEqual([]);
});

test("other phones catch up to lose a deleted member's reaction, and keep their paid mark", async () => {
  const { asha, bilal, group, respond } = await aSentSplit();
  await respond(bilal, { paid: true, emoji: '🙏' });
  await deleteAccount(bilal);
  const [{ revision }] = await itemsOf(asha, '/conversations');

  await purgeAfter('1 hour', bilal);

  const { body } = await asha.http.post('/catch-up').send({ revisions: { [group.id]: revision } });
  expect(body.changes[0].messages).toMatchObject([{ responses: [{ emoji: null, paid: true }] }]);
});
