import { ApiError } from '@shared/services/apiError';
import { aCallOf, settle, somePhones } from '@test/callEngine';

test('a call holds the capture, the audio session and the foreground service', async () => {
  const { asha } = await aCallOf(2);

  expect(asha.device.inUse().sort()).toEqual([
    'audio capture',
    'audio session',
    'service for audio',
    'service for video',
    'video capture',
  ]);
});

test('a phone pings every three seconds for as long as it is in a call', async () => {
  const { asha } = await aCallOf(2);

  await settle(10_000);
  asha.engine.hangUp();
  await settle(10_000);

  expect(asha.server.socket.sent('call.ping')).toHaveLength(3);
});

describe('everything is freed when', () => {
  test.each([
    ['the member hangs up', ({ asha }) => asha.engine.hangUp()],
    ['the other side hangs up', ({ bilal }) => bilal.engine.hangUp()],
    ['the member signs out', ({ asha }) => asha.signOut()],
    [
      'the network is gone for good',
      ({ asha }) => {
        asha.server.goDown();
        asha.device.calling.openPeers()[0].loseNetwork();
      },
    ],
    [
      'the call ended during a gap in the connection',
      async ({ asha, bilal }) => {
        asha.server.goDown();
        bilal.engine.hangUp();
        await settle();
        asha.server.comeBack();
      },
    ],
  ])('%s', async (_, end) => {
    const people = await aCallOf(2);

    await end(people);
    await settle(35_000);

    expect(people.asha.device.inUse()).toEqual([]);
    expect(people.asha.device.calling.openPeers()).toEqual([]);
  });

  test('the server refuses the call', async () => {
    const { asha } = await somePhones(2);
    asha.server.socket.handlers['call.start'] = () => Promise.reject(new ApiError('not_friends'));

    await asha.dial();

    expect([asha.phase(), asha.device.inUse()]).toEqual(['failed', []]);
  });

  test.each([
    ['the microphone has opened', phone => [phone.device.calling, 'openMicrophone']],
    ['the server has answered', phone => [phone.server.socket.handlers, 'call.start']],
  ])('the member hangs up before %s', async (_, stepOf) => {
    const { asha, bilal } = await somePhones(2);
    const [owner, name] = stepOf(asha);
    const step = owner[name];
    owner[name] = input => new Promise(resolve => setTimeout(() => resolve(step(input)), 500));

    await asha.dial();
    asha.engine.hangUp();
    await settle(500);

    expect([asha.device.inUse(), bilal.ring()]).toEqual([[], null]);
  });
});

describe('the caller', () => {
  test('sees "calling" while no phone rings', async () => {
    const { asha, bilal } = await somePhones(2);
    bilal.server.goDown();

    await asha.dial();

    expect(asha.phase()).toBe('calling');
  });

  test('still sees "calling" when a phone has heard of the call but does not ring', async () => {
    const { asha, bilal } = await somePhones(2);
    bilal.device.lifecycle.setState({ isInFront: false });

    await asha.dial();

    expect(asha.phase()).toBe('calling');
  });

  test('hears the ringback once a phone rings', async () => {
    const { asha } = await somePhones(2);

    await asha.dial();

    expect(asha.phase()).toBe('ringing');
    expect(asha.device.inUse()).toContain('ringback');
  });

  test.each([
    ['declined', 'declined'],
    ['busy', 'busy'],
    ['missed', 'noAnswer'],
  ])('learns that the other side is %s', async (state, reason) => {
    const { asha, bilal, loopback } = await somePhones(2);
    await asha.dial();

    loopback.change(bilal.person, { state });

    expect(asha.phase()).toBe(reason);
  });
});

test('a start whose answer was lost tells the server that this phone is in no call', async () => {
  const { asha } = await somePhones(2);
  const { socket } = asha.server;
  const earlierSyncs = socket.sent('call.sync').length;
  socket.handlers['call.start'] = () => Promise.reject(new ApiError('offline'));

  await asha.dial();
  await settle(21_000);

  expect(socket.sent('call.sync').slice(earlierSyncs)).toEqual([{ call_id: null }]);
});

test('a mute made while the call is starting holds', async () => {
  const { asha, bilal } = await somePhones(2);

  const dialling = asha.dial();
  asha.engine.setSwitches({ isMuted: true });
  await dialling;

  expect(asha.device.calling.track('audio').enabled).toBe(false);
  expect(bilal.ring().participants[0].is_muted).toBe(true);
});

test('a camera that cannot flip stays as it was', async () => {
  const { asha } = await aCallOf(2);
  asha.device.calling.track('video').applyConstraints.mockRejectedValue(new Error('No camera'));

  asha.engine.setSwitches({ isFrontCamera: false });
  await settle();

  expect(asha.current().isFrontCamera).toBe(true);
});

test('a video call that crosses with an audio call sends no picture', async () => {
  const { asha, bilal } = await somePhones(2);
  const { handlers } = bilal.server.socket;
  handlers['call.start'] = handlers['call.accept'];
  await asha.dial('audio');

  await bilal.dial('video');

  expect(bilal.phase()).toBe('connected');
  expect(bilal.device.calling.track('video').enabled).toBe(false);
});
