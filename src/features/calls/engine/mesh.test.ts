import { aCallOf, connectedLinks, settle, somePhones } from '@test/callEngine';

test.each([2, 3, 8])('in a call of %i, everyone connects to everyone else', async size => {
  const { phones } = await aCallOf(size);

  expect(phones.map(connectedLinks)).toEqual(Array(size).fill(size - 1));
});

test('two people who accept at the same moment connect to each other', async () => {
  const { asha, phones } = await somePhones(3);
  await asha.dial();

  await Promise.all([phones[1].accept(), phones[2].accept()]);

  expect(phones.map(connectedLinks)).toEqual([2, 2, 2]);
});

test.each([
  [2, 1_400_000, 1],
  [8, 200_000, 3],
])('in a call of %i, each video gets %i bits a second', async (size, maxBitrate, scale) => {
  const { asha } = await aCallOf(size);

  const encodings = asha.device.calling.openPeers().map(peer => peer.videoEncoding);

  expect(encodings).toEqual(Array(size - 1).fill({ maxBitrate, scaleResolutionDownBy: scale }));
});

test.each(['asha', 'bilal'])(
  'a change of network for %s restarts ICE and keeps the call',
  async name => {
    const people = await aCallOf(2);
    const { device, phase } = people[name];
    device.calling.openPeers()[0].loseNetwork();
    expect(phase()).toBe('reconnecting');

    device.network.setState({ kind: 'cellular' });
    await settle();

    expect(people.bilal.device.calling.openPeers()[0].iceRestarts).toBe(1);
    expect(phase()).toBe('connected');
  },
);

test('when both sides reconnect at once, the newest offer gets its own answer', async () => {
  const { asha, bilal } = await aCallOf(2);
  const { handlers } = bilal.server.socket;
  const relay = handlers['call.offer'];
  handlers['call.offer'] = offer => setTimeout(relay, 100, offer);

  asha.server.comeBack();
  bilal.server.comeBack();
  await settle(200);

  expect(bilal.device.calling.openPeers()[0].remote.sdp).toMatch(/answer to .* offer 2$/);
});

test('an offer that was lost is made again', async () => {
  const { asha, bilal } = await somePhones(2);
  jest.spyOn(bilal.server.socket.handlers, 'call.offer').mockImplementationOnce(() => {});
  await asha.dial();
  await bilal.accept();
  expect(bilal.phase()).toBe('connecting');

  await settle(8000);

  expect(bilal.phase()).toBe('connected');
});

test('when one of three is gone for good, their link goes and the call goes on', async () => {
  const { asha, phones, loopback } = await aCallOf(3);

  phones[2].server.goDown();
  loopback.change(phones[2].person, { state: 'left' });
  await settle(120_000);

  expect(asha.device.calling.openPeers()).toHaveLength(1);
  expect(asha.phase()).toBe('connected');
});

test('someone who leaves and joins again is connected again', async () => {
  const { asha, phones } = await aCallOf(3);
  const { call } = asha.current();
  asha.engine.hangUp();
  await settle();

  await asha.enter(call);

  expect(phones.map(connectedLinks)).toEqual([2, 2, 2]);
});
