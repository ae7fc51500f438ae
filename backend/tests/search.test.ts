import { randomBytes } from 'node:crypto';

import { aChat, aFriendOf, aMember, itemsOf, startChat } from './support/builders';
import { RIDE } from './support/cards';
import { aGroup } from './support/groups';
import { withServer } from './support/server';

withServer();

async function found(member, typed) {
  const messages = await itemsOf(member, `/messages/search?q=${encodeURIComponent(typed)}`);

  return messages.map(message => message.body);
}

async function aChatThatSays(body) {
  const people = await aChat();
  const { id: message_id } = await people.ashaPhone.send(people.chat, body);

  return { ...people, message_id };
}

async function aGroupThatSays(body) {
  const people = await aGroup();
  await (await people.chitra.connect()).send(people.group, body);

  return people;
}

test.each([
  ['CHUR', 'Church Street at 8?'],
  [' street  church ', 'Church Street at 8?'],
  ['cafe', 'Café Coffee Day'],
  ['600', 'only ₹600!'],
  ['1250', 'only ₹1,250'],
  ['wi-fi', 'the wifi is down'],
  ['wi-fi', 'the wi fi is down'],
  ['हूं', 'मैं ठीक हूँ'],
  ['goa', '🌴Goa🌴'],
  ["let's", 'let’s go'],
  ['wikipedia', 'https://en.wikipedia.org/wiki/Dangal'],
  ['चल', 'चाय पीने चलें?'],
  ['आया', 'मैं।आया'],
  ['जरूर', 'ज़रूर आना'],
  ['வணக்', 'வணக்கம் நண்பா'],
  ['ভালো', 'আমি ভালোবাসি'],
  ["chai & | ! ( ' \\ :*", 'chai'],
])('"%s" finds "%s"', async (typed, body) => {
  const { bilal } = await aChatThatSays(body);

  expect(await found(bilal, typed)).toEqual([body]);
});

test.each(['urch', 'church road', 'य', '%', '🌴', ''])('"%s" finds nothing', async typed => {
  const { bilal } = await aChatThatSays('Church Street चाय 🌴');

  expect(await found(bilal, typed)).toEqual([]);
});

test('a message that is one very long word is sent and found', async () => {
  const word = randomBytes(2048).toString('hex');
  const { bilal } = await aChatThatSays(word);

  expect(await found(bilal, word.slice(0, 100))).toEqual([word]);
});

test('a long message is found by its last word', async () => {
  const body = `${'चाय '.repeat(1000)}Samosa`;
  const { bilal } = await aChatThatSays(body);

  expect(await found(bilal, 'samosa')).toEqual([body]);
});

test('a card is found by its title', async () => {
  const { bilal, chat, ashaPhone } = await aChat();
  await ashaPhone.send(chat, 'this one', { card: RIDE });

  expect(await found(bilal, RIDE.drop.name)).toEqual(['this one']);
});

test('a file is found by its name', async () => {
  const { asha, bilal, chat, ashaPhone } = await aChat();
  const { body: file } = await asha.http
    .post('/media')
    .attach('file', Buffer.from('notes'), 'DBMS unit 3 notes.pdf');
  await ashaPhone.send(chat, 'here', { attachment_id: file.id });

  expect(await found(bilal, 'dbms')).toEqual(['here']);
});

test('a search of over 100 characters is refused', async () => {
  const { status } = await (await aMember()).http.get(`/messages/search?q=${'a'.repeat(101)}`);

  expect(status).toBe(400);
});

test('an edited message is found by its new words only', async () => {
  const { bilal, ashaPhone, message_id } = await aChatThatSays('train');

  await ashaPhone.ask('message.edit', { message_id, body: 'bus' });

  expect([await found(bilal, 'train'), await found(bilal, 'bus')]).toEqual([[], ['bus']]);
});

test('results from several chats page newest first without losing one', async () => {
  const { asha, chat, ashaPhone } = await aChat();
  const { body: other } = await startChat(asha, await aFriendOf(asha));
  const sent = [];
  for (let count = 0; count < 53; count++)
    sent.push(await ashaPhone.send(count % 2 ? chat : other, 'chai'));

  const { body: first } = await asha.http.get('/messages/search?q=chai');
  const rest = await itemsOf(asha, `/messages/search?q=chai&cursor=${first.next_cursor}`);

  const placeOf = message => message.sent_at + message.id;
  expect([...first.items, ...rest].map(placeOf)).toEqual(sent.map(placeOf).sort().reverse());
});

describe('it does not find a message', () => {
  test("in other people's chat", async () => {
    await aChatThatSays('secret');

    expect(await found(await aMember(), 'secret')).toEqual([]);
  });

  test.each(['me', 'everyone'])('deleted for %s', async scope => {
    const { asha, ashaPhone, message_id } = await aChatThatSays('secret');

    await ashaPhone.ask('message.delete', { message_id, scope });

    expect(await found(asha, 'secret')).toEqual([]);
  });

  test('from before the member joined', async () => {
    const { asha, pathTo } = await aGroupThatSays('secret');
    const late = await aFriendOf(asha);

    await asha.http.put(pathTo(late)).expect(204);

    expect([await found(asha, 'secret'), await found(late, 'secret')]).toEqual([['secret'], []]);
  });

  test('in a group that the member has left', async () => {
    const { bilal, pathTo } = await aGroupThatSays('secret');

    await bilal.http.delete(pathTo(bilal)).expect(204);

    expect(await found(bilal, 'secret')).toEqual([]);
  });

  test('in a group, from someone whom the member has blocked', async () => {
    const { bilal, chitra } = await aGroupThatSays('secret');

    await bilal.http.put(`/blocks/${chitra.id}`).expect(204);

    expect(await found(bilal, 'secret')).toEqual([]);
  });
});

test('a search within one chat leaves the others out', async () => {
  const { asha, bilal, group } = await aGroupThatSays('train at six');
  await (await asha.connect()).send((await startChat(asha, bilal)).body, 'train is late');

  const messages = await itemsOf(asha, `/messages/search?q=train&conversation_id=${group.id}`);

  expect(messages).toMatchObject([{ body: 'train at six' }]);
});
