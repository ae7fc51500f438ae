import { act, screen } from '@testing-library/react-native';

import { anAndroid } from '@test/pocketedPhone';
import { renderAlone, tap, wait } from '@test/render';

import { NeverMissScreen } from './NeverMissScreen';

function renderOn(access = {}) {
  return renderAlone(NeverMissScreen, { device: anAndroid(access) });
}

test.each([
  [{ hasChannelsOn: false }, /Off for messages or calls/, 'notifications'],
  [{ isBatteryOptimised: true }, /messages can come late/, 'battery'],
  [{ mayRingFullScreen: false }, /only a small notification/, 'fullScreen'],
  [{ hasAutostartList: true }, /which Tapri can't read/, 'autostart'],
])('%j is named, and leads to its setting', async (access, words, setting) => {
  const { device } = await renderOn(access);

  await tap(words);

  expect(device.background.openSetting).toHaveBeenCalledWith(setting);
});

test('a setting is read again on return to the app', async () => {
  const { device } = await renderOn({ isBatteryOptimised: true });
  act(() => device.lifecycle.setState({ isInFront: false }));

  device.background.access.isBatteryOptimised = false;
  act(() => device.lifecycle.setState({ isInFront: true }));
  await wait();

  expect(screen.getByText(/stays connected while your phone sleeps/)).toBeVisible();
});

test('a service that Android refused shows as not running, though its switch is on', async () => {
  const device = anAndroid();
  device.foregroundService.isRunning = async () => false;

  await renderAlone(NeverMissScreen, { device });

  expect(screen.getByText(/^Not running/)).toBeVisible();
});

test('an iPhone is told its limit', async () => {
  await renderAlone(NeverMissScreen);

  expect(screen.getByText(/only while Tapri is open/)).toBeVisible();
});

describe('a test', () => {
  test('comes through the server as a notification', async () => {
    const { device, server } = await renderOn();
    server.socket.handlers['push.test'] = ({ delay_s }) =>
      void setTimeout(server.socket.push, delay_s * 1000, 'push', { kind: 'test' });

    await tap('Send a test');
    await wait(10_000);

    expect(device.notifications.shown()).toMatchObject([{ title: 'Test notification' }]);
    expect(screen.getByText(/^It arrived/)).toBeVisible();
  });

  test('that never comes says so', async () => {
    await renderOn();

    await tap('Send a test');
    await wait(20_000);

    expect(screen.getByText(/didn't arrive/)).toBeVisible();
  });

  test('cannot be sent offline', async () => {
    const { server } = await renderOn();
    server.goDown();

    await tap('Send a test');

    expect(screen.getByText("You're offline")).toBeVisible();
  });
});
