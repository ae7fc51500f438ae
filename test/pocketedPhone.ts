import { startApp } from '@core/startApp';

import { settle } from './chatEngine';
import { aDevice } from './device';
import { aBackground } from './device/notifications';
import { aServer } from './server';
import { saveSignIn } from './session';

export function anAndroid(access = {}) {
  return { ...aDevice(), background: aBackground(access) };
}

/** The app's process on a signed-in phone, with no screen at all, as after a reboot. */
export async function aPocketedPhone({ device = anAndroid(), server = aServer() } = {}) {
  await saveSignIn(device);
  device.lifecycle.setState({ isInFront: false });
  const app = startApp({ device, server });
  await settle();

  function deliver(push) {
    server.socket.push('push', push);
    return settle();
  }

  return { app, device, server, deliver, shown: device.notifications.shown };
}
