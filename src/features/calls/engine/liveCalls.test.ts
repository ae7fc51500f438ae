import { settle, somePhones } from '@test/callEngine';
import { aCall } from '@test/server/calls';

const THREE_HOURS_MS = 3 * 3600_000;

test('the ringtone plays until the call is answered', async () => {
  const { asha, bilal } = await somePhones(2);
  await asha.dial();
  expect(bilal.device.inUse()).toEqual(['ringtone']);

  await bilal.accept();

  expect(bilal.device.inUse()).not.toContain('ringtone');
});

test('a ring stops when another device answers', async () => {
  const { asha, bilal, loopback } = await somePhones(2);
  await asha.dial();

  loopback.change(bilal.person, { state: 'joined' });

  expect([bilal.ring(), bilal.device.inUse()]).toEqual([null, []]);
});

test('a decline made without a connection reaches the caller once there is one', async () => {
  const { asha, bilal } = await somePhones(2);
  await asha.dial();
  bilal.server.goDown();

  bilal.engine.decline(bilal.ring().id);
  bilal.server.comeBack();
  await settle();

  expect(asha.phase()).toBe('declined');
});

test('hanging up before an answer has gone through declines the call', async () => {
  const { asha, bilal } = await somePhones(2);
  bilal.server.routes['GET /calls/ice-servers'] = () => new Promise(() => {});
  await asha.dial();
  await bilal.accept();

  bilal.engine.hangUp();
  await settle();

  expect(asha.phase()).toBe('declined');
});

test('a ring stops after 45 seconds without word from the server', async () => {
  const { asha, bilal } = await somePhones(2);
  await asha.dial();

  bilal.server.goDown();
  await settle(45_000);

  expect(bilal.ring()).toBeNull();
});

test('a ring that arrives after its deadline does not ring', async () => {
  const { bilal } = await somePhones(2);
  const call = aCall();

  await settle(600_000);
  bilal.server.socket.push('call.ring', call);

  expect(bilal.ring()).toBeNull();
});

test('a phone whose clock is three hours fast still rings', async () => {
  const { bilal } = await somePhones(2);
  const server_time = new Date(Date.now() - THREE_HOURS_MS).toISOString();
  bilal.server.socket.handlers['call.sync'] = () => ({ calls: [], server_time });
  bilal.server.comeBack();
  await settle();

  bilal.server.socket.push('call.ring', aCall({ started_at: server_time }));

  expect(bilal.ring()).not.toBeNull();
});

test('a phone that comes online during a ring starts ringing', async () => {
  const { asha, bilal } = await somePhones(2);
  bilal.server.goDown();
  await asha.dial();

  bilal.server.comeBack();
  await settle();

  expect(bilal.ring().id).toBe(asha.current().call.id);
});

test('a slow push does not bring back a ring that is over', async () => {
  const { bilal } = await somePhones(2);
  const call = aCall();
  bilal.server.socket.push('call.updated', { ...call, status: 'missed', revision: 2 });

  bilal.device.push.deliver({ kind: 'ring', call });

  expect(bilal.ring()).toBeNull();
});
