import { ApiError } from '@shared/services/apiError';
import { anAttachment, ME } from '@test/builders';
import { A_MOMENT, anEngine, settle } from '@test/chatEngine';
import { aLocalPhoto } from '@test/device/media';

import { SEND } from '../store/kinds';

/** Makes the server do something else with the next send only. */
function onNextSend({ socket }, handler) {
  socket.handlers['message.send'] = jest
    .fn(socket.handlers['message.send'])
    .mockImplementationOnce(handler);
}

function loseNextAcknowledgement({ server, chat }) {
  onNextSend(server, ({ body, client_id }) => {
    server.goDown();
    chat.write(ME, body, { client_id });
    throw new ApiError('offline');
  });
}

const refuse = code => () => Promise.reject(new ApiError(code));

test('a sent message moves from the outbox into the chat', async () => {
  const { send, shown, waiting } = await anEngine();

  send('hi');
  await settle();

  expect([shown(), waiting()]).toEqual([['hi'], []]);
});

test('a message is not sent until it is saved', async () => {
  const { device, send, stored } = await anEngine();
  device.storage.setItem = () => new Promise(() => {});

  send('hi');
  await settle();

  expect(stored()).toEqual([]);
});

test('messages typed offline survive a restart and arrive once each, in order', async () => {
  const phone = await anEngine();
  phone.server.goDown();
  for (const body of ['1', '2', '3']) phone.send(body);
  await phone.kill();

  phone.server.comeBack();
  const { stored } = await anEngine(phone);

  expect(stored()).toEqual(['1', '2', '3']);
});

test('a lost acknowledgement leaves one message on both sides', async () => {
  const phone = await anEngine();
  loseNextAcknowledgement(phone);

  phone.send('hi');
  await settle();
  phone.server.comeBack();
  await settle();

  expect([phone.stored(), phone.shown(), phone.waiting()]).toEqual([['hi'], ['hi'], []]);
});

test('a pending message that had arrived after all takes its edit', async () => {
  const phone = await anEngine();
  loseNextAcknowledgement(phone);
  const id = phone.send('typo');
  await settle();

  phone.outbox.amend(SEND, id, {
    chatId: phone.chat.id,
    content: { body: 'fixed' },
    isEdited: true,
  });
  phone.server.comeBack();
  await settle(A_MOMENT);

  expect(phone.stored()).toEqual(['fixed']);
});

test("the order holds when the phone's clock is put back by 3 hours", async () => {
  const phone = await anEngine();
  phone.server.goDown();
  phone.send('first');
  jest.setSystemTime(Date.now() - 3 * 3_600_000);
  phone.send('second');
  await phone.kill();

  phone.server.comeBack();
  const { shown } = await anEngine(phone);

  expect(shown()).toEqual(['first', 'second']);
});

test('a passing fault is retried, and later messages wait their turn', async () => {
  const { server, send, stored } = await anEngine();
  onNextSend(server, refuse('internal_error'));

  send('1');
  send('2');
  await settle(3000);

  expect(stored()).toEqual(['1', '2']);
});

test('tries come further and further apart', async () => {
  const { server, send } = await anEngine();
  server.socket.handlers['message.send'] = refuse('internal_error');

  send('hi');
  await settle(60_000);

  expect([5, 6]).toContain(server.socket.sent('message.send').length);
});

test('text does not wait for a file', async () => {
  const { server, send, stored } = await anEngine();
  server.routes['POST /media'] = () =>
    new Promise(resolve => setTimeout(resolve, 30_000, anAttachment()));

  send('with a photo', [aLocalPhoto()]);
  send('text');
  await settle(31_000);

  expect(stored()).toEqual(['text', 'with a photo']);
});

test('a refused message is marked failed and holds up nothing', async () => {
  const { server, send, stored, waiting } = await anEngine();
  onNextSend(server, refuse('member_unavailable'));

  send('refused');
  send('next');
  await settle();

  expect(waiting()).toMatchObject([{ failure: 'member_unavailable' }]);
  expect(stored()).toEqual(['next']);
});

test('a message that cannot be saved is marked failed', async () => {
  const { device, send, waiting } = await anEngine();
  device.storage.setItem = () => Promise.reject(new Error('disk full'));

  send('hi');
  await settle();

  expect(waiting()).toMatchObject([{ failure: 'not_saved' }]);
});

test('an entry that cannot be read stays on disk, and holds up nothing', async () => {
  const before = await anEngine();
  await before.kill();
  await before.device.storage.setItem('outbox:odd', '{"kind":"from a later version"}');

  const { device, send, stored } = await anEngine(before);
  send('hi');
  await settle();

  expect(stored()).toEqual(['hi']);
  expect(await device.storage.getAllKeys()).toContain('outbox:odd');
});

test('what waits in a chat goes when the member loses that chat', async () => {
  const { engine, server, chat, send, waiting } = await anEngine();
  onNextSend(server, refuse('not_found'));
  send('too late');
  await settle();
  const answer = server.routes['POST /catch-up']({ revisions: { [chat.id]: 0 } });
  server.routes['POST /catch-up'] = { ...answer, removed_ids: [chat.id] };

  await engine.catchUp.run();

  expect(waiting()).toEqual([]);
});
