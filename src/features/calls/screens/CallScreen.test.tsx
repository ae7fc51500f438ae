import { act, screen } from '@testing-library/react-native';

import { BILAL, ME } from '@test/builders';
import { aCallPhone } from '@test/callEngine';
import { anAppInCall, aRingingApp, linesFor } from '@test/calls';
import { quickTap, renderSignedIn, tap, wait } from '@test/render';
import { aList } from '@test/server';
import { aCall } from '@test/server/calls';

test('the ringer says who is calling', async () => {
  await aRingingApp();

  expect(screen.getByText('Bilal Khan')).toBeVisible();
  expect(screen.getByText('Incoming video call')).toBeVisible();
});

test('opening the app during a ring shows the ringer', async () => {
  const [mine, his] = linesFor(ME, BILAL);
  await (await aCallPhone(his)).dial();

  await renderSignedIn({ server: mine.server });

  expect(screen.getByRole('button', { name: 'Accept' })).toBeVisible();
});

test('Decline tells the caller and closes the ringer', async () => {
  const { bilal } = await aRingingApp();

  await tap('Decline');

  expect(bilal.phase()).toBe('declined');
  expect(screen.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a double tap on Decline does not call whoever is beneath', async () => {
  const [mine, his] = linesFor(ME, BILAL);
  mine.server.routes['GET /calls'] = aList([aCall({ status: 'missed' })]);
  await renderSignedIn({ server: mine.server });
  await tap(/Calls/, 'tab');
  await act(async () => (await aCallPhone(his)).dial());
  await wait();

  await quickTap('Decline');
  await quickTap(/Bilal Khan/);

  expect(mine.server.socket.sent('call.start')).toEqual([]);
});

test('Accept shows both videos and a running timer', async () => {
  await anAppInCall();

  await wait(65_000);

  expect(screen.getAllByTestId('call video')).toHaveLength(2);
  expect(screen.getByText('01:05')).toBeVisible();
});

test('someone who mutes is marked', async () => {
  const { bilal } = await anAppInCall('audio');

  bilal.engine.setSwitches({ isMuted: true });
  await wait();

  expect(screen.getByLabelText('Muted')).toBeVisible();
});

test.each([
  ['Mute', 'audio'],
  ['Turn camera off', 'video'],
])('%s stops the %s', async (button, kind) => {
  const { device } = await anAppInCall();

  await tap(button);

  expect(device.calling.track(kind).enabled).toBe(false);
});

test('Flip turns to the back camera', async () => {
  const { device } = await anAppInCall();

  await tap('Flip');

  expect(device.calling.track('video').applyConstraints).toHaveBeenCalledWith(
    expect.objectContaining({ facingMode: 'environment' }),
  );
});

test('the route picker offers a headset that is connected', async () => {
  const { device } = await anAppInCall();
  act(() => device.callAudio.routes.setState({ available: ['earpiece', 'bluetooth'] }));

  await tap('Audio output: Earpiece');
  await tap('Bluetooth');
  await wait();

  expect(device.callAudio.routes.getState().selected).toBe('bluetooth');
});

describe('choosing Bluetooth without its permission', () => {
  async function chooseBluetooth({ allows }) {
    const { device } = await aRingingApp();
    const { routes } = device.callAudio;
    routes.setState({ lacksBluetoothAccess: true });
    device.callAudio.askForHeadsets = jest.fn(async () =>
      routes.setState({ lacksBluetoothAccess: !allows }),
    );

    await tap('Accept');
    await tap('Audio output: Earpiece');
    await tap('Bluetooth');
    await wait();
    return device;
  }

  test("gives the reason before the system's prompt", async () => {
    const device = await chooseBluetooth({ allows: true });

    expect(screen.getByText(/only to send calls to your headset/)).toBeVisible();
    expect(device.callAudio.askForHeadsets).not.toHaveBeenCalled();
  });

  test('says no more once it is granted', async () => {
    const device = await chooseBluetooth({ allows: true });

    await tap('Continue');

    expect(device.callAudio.askForHeadsets).toHaveBeenCalled();
    expect(screen.queryByText('Open settings')).toBeNull();
  });

  test('links to settings after a denial', async () => {
    const device = await chooseBluetooth({ allows: false });
    await tap('Continue');
    await wait();

    await tap('Open settings');

    expect(device.permissions.openSettings).toHaveBeenCalled();
  });
});

test('a call shrinks to a bar and goes on', async () => {
  const { bilal } = await anAppInCall();

  await tap('Minimise call');
  expect(screen.getByRole('tab', { name: 'Chats' })).toBeVisible();
  await tap('Return to call');

  expect(screen.getByRole('button', { name: 'End' })).toBeVisible();
  expect(bilal.phase()).toBe('connected');
});

describe('without a permission', () => {
  test.each([
    ['microphone', 'Calls need your microphone'],
    ['camera', 'Video calls need your camera'],
  ])('for the %s, a call explains and links to settings', async (denied, explanation) => {
    const { device } = await aRingingApp();
    device.permissions.request.mockImplementation(async permission => permission !== denied);

    await tap('Accept');
    await wait(10_000);
    await tap('Open settings');

    expect(screen.getByText(explanation)).toBeVisible();
    expect(device.permissions.openSettings).toHaveBeenCalled();
  });

  test('the call can still be accepted once it is granted', async () => {
    const { device, bilal } = await aRingingApp();
    device.permissions.request.mockResolvedValueOnce(false);
    await tap('Accept');

    await tap('Close');
    await tap('Accept');

    expect(bilal.phase()).toBe('connected');
  });
});

test('someone on hold is marked', async () => {
  const { bilal } = await anAppInCall('audio');

  bilal.device.callAudio.interrupt(true);
  await wait();

  expect(screen.getByText('Bilal · On hold')).toBeVisible();
});

test('Resume ends a hold that the phone never ends', async () => {
  const { device } = await anAppInCall('audio');
  act(() => device.callAudio.interrupt(true));

  await tap('Resume');

  expect(device.calling.track('audio').enabled).toBe(true);
});

test('an audio call whose camera is denied explains, and goes on', async () => {
  const { device, bilal } = await anAppInCall('audio');
  device.permissions.request.mockResolvedValue(false);

  await tap('Turn camera on');

  expect(screen.getByText('Video calls need your camera')).toBeVisible();
  expect(bilal.phase()).toBe('connected');
});
