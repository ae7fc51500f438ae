import { noop } from 'es-toolkit';

import { aDevice } from '@test/device';
import { renderApp } from '@test/render';

test('the splash stays until the app knows who is signed in', async () => {
  const device = aDevice();
  device.secureStore.readToken = () => new Promise(noop);

  await renderApp({ device });

  expect(device.splash.hide).not.toHaveBeenCalled();
});

test('the splash gives way to the first screen', async () => {
  const { device } = await renderApp();

  expect(device.splash.hide).toHaveBeenCalled();
});

test('the splash does not cover a failure to start', async () => {
  const device = aDevice();
  device.secureStore.readToken = () => Promise.reject(new Error('The keychain is locked.'));
  jest.spyOn(console, 'error').mockImplementation(noop);

  await renderApp({ device });

  expect(device.splash.hide).toHaveBeenCalled();
});
