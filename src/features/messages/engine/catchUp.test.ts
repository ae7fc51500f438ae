import { range } from 'es-toolkit';

import { aPerson, BILAL } from '@test/builders';
import { A_MOMENT, anEngine, settle } from '@test/chatEngine';
import { aRefusal } from '@test/server';

/** Stores a message whose event never reaches the phone. */
function writeUnheard({ server, chat }, body) {
  jest.spyOn(server.socket, 'push').mockImplementationOnce(() => {});
  chat.write(BILAL, body);
}

test('a live message needs no request', async () => {
  const { server, chat, shown } = await anEngine();

  chat.write(BILAL, 'live');
  await settle(A_MOMENT);

  expect(shown()).toEqual(['live']);
  expect(server.received('POST /catch-up')).toHaveLength(1);
});

test('an event that arrives twice counts once', async () => {
  const { server, chat, state } = await anEngine();

  server.socket.push('message.new', chat.write(BILAL, 'hi'));
  await settle(A_MOMENT);

  expect(state().chats[chat.id].unread_count).toBe(1);
});

test('a gap in the events is filled', async () => {
  const phone = await anEngine();

  writeUnheard(phone, 'lost');
  phone.chat.write(BILAL, 'heard');
  await settle(A_MOMENT);

  expect(phone.shown()).toEqual(['lost', 'heard']);
});

test('an event that the running catch-up covers starts no other', async () => {
  const phone = await anEngine();
  const { routes } = phone.server;
  const answer = routes['POST /catch-up'];
  routes['POST /catch-up'] = jest.fn(answer).mockImplementationOnce(input => {
    phone.chat.write(BILAL, 'meanwhile');
    return answer(input);
  });

  writeUnheard(phone, 'lost');
  phone.chat.write(BILAL, 'heard');
  await settle(A_MOMENT);

  expect(routes['POST /catch-up']).toHaveBeenCalledTimes(1);
});

test('returning to the foreground brings what was missed', async () => {
  const phone = await anEngine();
  phone.device.lifecycle.setState({ isInFront: false });
  writeUnheard(phone, 'missed');

  phone.device.lifecycle.setState({ isInFront: true });
  await settle(A_MOMENT);

  expect(phone.shown()).toEqual(['missed']);
});

test('a first message brings its chat', async () => {
  const { server, state } = await anEngine();
  const newChat = server.addChat(aPerson('Chitra Nair'));

  newChat.write(BILAL, 'hi');
  await settle(A_MOMENT);

  expect(state().chats).toHaveProperty(newChat.id);
});

test('a catch-up that fails is tried again', async () => {
  const phone = await anEngine();
  const { routes } = phone.server;
  routes['POST /catch-up'] = jest
    .fn(routes['POST /catch-up'])
    .mockReturnValueOnce(aRefusal('internal_error'));
  writeUnheard(phone, 'missed');

  phone.server.comeBack();
  await settle(3000);

  expect(phone.shown()).toEqual(['missed']);
});

test('an edit and a deletion made meanwhile both show', async () => {
  const { server, chat, shown } = await anEngine();
  const [edited, deleted] = [chat.write(BILAL, 'typo'), chat.write(BILAL, 'regret')];
  server.goDown();
  chat.change(edited, { body: 'fixed' });
  chat.change(deleted, { body: null, deleted_for_all: true });

  server.comeBack();
  await settle(A_MOMENT);

  expect(shown()).toEqual(['fixed', null]);
});

describe('after 5,000 missed messages', () => {
  const bodies = range(5001).map(String);

  async function returnToThem() {
    const phone = await anEngine();
    const first = phone.chat.write(BILAL, 'typo');
    phone.server.goDown();
    phone.chat.change(first, { body: bodies[0] });
    for (const body of bodies.slice(1)) phone.chat.write(BILAL, body);

    phone.server.comeBack();
    await settle(A_MOMENT);
    return phone;
  }

  test('the newest show at once', async () => {
    const { shown } = await returnToThem();

    expect(shown()).toEqual(bodies.slice(-50));
  });

  test('scrolling back finds no gap', async () => {
    const { scrollToStart, shown } = await returnToThem();

    await scrollToStart();

    expect(shown()).toEqual(bodies);
  });

  test('what the phone held before is kept, with its edit', async () => {
    const { engine } = await returnToThem();

    expect(await engine.findHeld(({ body }) => body === bodies[0])).toHaveLength(1);
  });
});
