import { ApiError } from '@shared/services/apiError';
import { aCallOf, connectedLinks, settle, somePhones } from '@test/callEngine';

/** Cuts the connection as the phone next sends `event`, before or after the server acts on it. */
function cutAt({ server }, event, lost: 'request' | 'answer') {
  const { handlers } = server.socket;
  const handle = handlers[event];

  handlers[event] = input => {
    handlers[event] = handle;
    server.goDown();
    if (lost === 'answer') handle(input);
    throw new ApiError('offline');
  };
}

async function comeBackAfter(ms, { server }) {
  await settle(ms);
  server.comeBack();
  await settle(1000);
}

test.each(['request', 'answer'])('a third phone joins though its %s was lost', async lost => {
  const { asha, bilal, phones } = await somePhones(3);
  await asha.dial('video');
  await bilal.accept();
  cutAt(phones[2], 'call.accept', lost);

  await phones[2].accept();
  await comeBackAfter(4000, phones[2]);

  expect(phones.map(connectedLinks)).toEqual([2, 2, 2]);
});

test.each(['request', 'answer'])('a call starts though its %s was lost', async lost => {
  const { asha, bilal } = await somePhones(2);
  cutAt(asha, 'call.start', lost);

  await asha.dial();
  await comeBackAfter(4000, asha);
  await bilal.accept();

  expect(asha.phase()).toBe('connected');
});

test('a start whose answer was lost rings the other side with one call', async () => {
  const { asha, bilal } = await somePhones(2);
  cutAt(asha, 'call.start', 'answer');
  await asha.dial();
  const { id } = bilal.ring();

  await comeBackAfter(4000, asha);

  expect([asha.current().call?.id, bilal.ring()?.id]).toEqual([id, id]);
});

test('accepting survives a lost request for the ICE servers', async () => {
  const { asha, bilal } = await somePhones(2);
  await asha.dial();
  bilal.server.goDown();

  await bilal.accept();
  await comeBackAfter(500, bilal);

  expect(bilal.phase()).toBe('connected');
});

test('a phone that cannot reach the server says so after 20 seconds, and holds nothing', async () => {
  const { asha } = await somePhones(2);
  cutAt(asha, 'call.start', 'request');

  await asha.dial();
  await settle(21_000);

  expect([asha.current().ending.error.code, asha.device.inUse()]).toEqual(['offline', []]);
});

test('hanging up in the gap gives up the seat that the lost answer held', async () => {
  const { asha, bilal } = await somePhones(2);
  cutAt(asha, 'call.start', 'answer');
  await asha.dial();

  asha.engine.hangUp();
  await comeBackAfter(4000, asha);

  expect(bilal.ring()).toBeNull();
});

test('a phone that missed someone joining connects to them as soon as it is back', async () => {
  const { asha, bilal, phones } = await somePhones(3);
  await asha.dial('video');
  await bilal.accept();
  asha.server.goDown();
  await phones[2].accept();

  await comeBackAfter(25_000, asha);

  expect(phones.map(connectedLinks)).toEqual([2, 2, 2]);
});

test('a phone that missed someone joining again makes them no offer on the old link', async () => {
  const { asha, bilal, phones } = await aCallOf(3);
  const { call } = asha.current();
  bilal.server.goDown();
  asha.engine.hangUp();
  await asha.enter(call);
  const earlierOffers = bilal.server.socket.sent('call.offer').length;

  await comeBackAfter(1000, bilal);

  expect(bilal.server.socket.sent('call.offer')).toHaveLength(earlierOffers);
  expect(phones.map(connectedLinks)).toEqual([2, 2, 2]);
});

test("a phone in a call does not wait out the socket's backoff", async () => {
  const { asha } = await aCallOf(2);
  asha.server.socket.close();

  await settle(5000);

  expect(asha.server.socket.isConnected()).toBe(true);
});
