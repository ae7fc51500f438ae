import { aCallOf, settle, somePhones } from '@test/callEngine';

/** How one phone shows another's owner. */
function seenBy(viewer, { person }) {
  const { call, links } = viewer.current();

  return { ...call.participants.find(one => one.profile.id === person.id), ...links[person.id] };
}

function liveTracks({ device: { calling } }) {
  return {
    microphone: calling.track('audio').enabled,
    camera: calling.track('video').enabled,
    speaker: calling.openPeers()[0].heardTrack.enabled,
  };
}

describe('an ordinary phone call', () => {
  test('puts ours on hold, and the others are told', async () => {
    const { asha, bilal } = await aCallOf(2);

    asha.device.callAudio.interrupt(true);
    await settle();

    expect(liveTracks(asha)).toEqual({ microphone: false, camera: false, speaker: false });
    expect(seenBy(bilal, asha).is_on_hold).toBe(true);
  });

  test('leaves the switches as they were when it ends', async () => {
    const { asha } = await aCallOf(2);
    asha.engine.setSwitches({ isMuted: true });
    asha.device.callAudio.interrupt(true);

    asha.device.callAudio.interrupt(false);

    expect(liveTracks(asha)).toEqual({ microphone: false, camera: true, speaker: true });
  });
});

describe('the camera', () => {
  test('stops in the background, and the others are told', async () => {
    const { asha, bilal } = await aCallOf(2);

    asha.device.lifecycle.setState({ isInFront: false });
    await settle();

    expect(liveTracks(asha)).toEqual({ microphone: true, camera: false, speaker: true });
    expect(seenBy(bilal, asha).is_camera_on).toBe(false);
  });

  test('starts again on return', async () => {
    const { asha } = await aCallOf(2);
    asha.device.lifecycle.setState({ isInFront: false });

    asha.device.lifecycle.setState({ isInFront: true });

    expect(liveTracks(asha).camera).toBe(true);
  });

  test.each([
    ['asha', 'bilal'],
    ['bilal', 'asha'],
  ])('that %s turns on in an audio call reaches %s', async (filmed, viewer) => {
    const people = await aCallOf(2, 'audio');

    people[filmed].engine.setSwitches({ isCameraOn: true });
    await settle();

    expect(seenBy(people[viewer], people[filmed]).video).toBeDefined();
    expect(people[viewer].device.inUse()).not.toContain('video capture');
  });

  test('that is turned on while an audio call is starting stays on', async () => {
    const { asha } = await somePhones(2);

    const dialling = asha.dial('audio');
    asha.engine.setSwitches({ isCameraOn: true });
    await dialling;

    expect(asha.device.calling.track('video').enabled).toBe(true);
  });

  test('that cannot open leaves the audio call going', async () => {
    const { asha } = await aCallOf(2, 'audio');
    asha.device.calling.openCamera = () => Promise.reject(new Error('In use'));

    asha.engine.setSwitches({ isCameraOn: true });
    await settle();

    expect([asha.phase(), asha.current().isCameraOn]).toEqual(['connected', false]);
  });

  test('that opens after the call has ended is closed', async () => {
    const { asha } = await aCallOf(2, 'audio');

    asha.engine.setSwitches({ isCameraOn: true });
    asha.engine.hangUp();
    await settle();

    expect(asha.device.inUse()).toEqual([]);
  });
});

describe('the server is told', () => {
  const lastTold = phone => phone.server.socket.sent('call.switches').at(-1);

  test('once the media connects', async () => {
    const { asha } = await aCallOf(2);

    expect(lastTold(asha).has_connected).toBe(true);
  });

  test('that the media has not connected', async () => {
    const { asha, bilal } = await somePhones(2);
    bilal.server.socket.handlers['call.offer'] = () => {};
    await asha.dial();

    await bilal.accept();

    expect([asha, bilal].map(phone => lastTold(phone).has_connected)).toEqual([false, false]);
  });
});
