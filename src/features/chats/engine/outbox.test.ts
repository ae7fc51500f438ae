import { ApiError } from '@shared/services/apiError';
import { ME } from '@test/builders';
import { anEngine, settle } from '@test/chatEngine';

/** Makes the server do something else with the next send only. */
function onNextSend({ socket }, handler) {
  socket.handlers['message.send'] = jest
    .fn(socket.handlers['message.send'])
    .mockImplementationOnce(handler);
}

const refuse = code => () => Promise.reject(new ApiError(code));

test('a sent message moves from the outbox into the chat', async () => {
  const { send, shown, state } = await anEngine();

  send('hi');
  await settle();

  expect([shown(), state().outbox]).toEqual([['hi'], []]);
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
  const { server, chat, send, shown, stored, state } = await anEngine();
  onNextSend(server, ({ body, client_id }) => {
    server.goDown();
    chat.write(ME, body, { client_id });
    throw new ApiError('offline');
  });

  send('hi');
  await settle();
  server.comeBack();
  await settle();

  expect([stored(), shown(), state().outbox]).toEqual([['hi'], ['hi'], []]);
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

test('a refused message is marked failed and holds up nothing', async () => {
  const { server, send, stored, state } = await anEngine();
  onNextSend(server, refuse('member_unavailable'));

  send('refused');
  send('next');
  await settle();

  expect(state().outbox).toMatchObject([{ failure: 'member_unavailable' }]);
  expect(stored()).toEqual(['next']);
});

test('a message that cannot be saved is marked failed', async () => {
  const { device, send, state } = await anEngine();
  device.storage.setItem = () => Promise.reject(new Error('disk full'));

  send('hi');
  await settle();

  expect(state().outbox).toMatchObject([{ failure: 'internal_error' }]);
});

test('what waits in a chat goes when the member loses that chat', async () => {
  const { engine, server, chat, send, state } = await anEngine();
  onNextSend(server, refuse('not_found'));
  send('too late');
  await settle();
  const answer = server.routes['POST /catch-up']({ revisions: { [chat.id]: 0 } });
  server.routes['POST /catch-up'] = { ...answer, removed_ids: [chat.id] };

  await engine.catchUp();

  expect(state().outbox).toEqual([]);
});
