import { startApp } from '@core/startApp';
import { createSavedAccount } from '@shared/session/savedAccount';
import { createLog } from '@shared/storage/log';

import { ME } from './builders';
import { settle } from './chatEngine';
import { aDevice } from './device';
import { aBackground } from './device/notifications';
import { aServer } from './server';

export function anAndroid(access = {}) {
  return { ...aDevice(), background: aBackground(access) };
}

/** The app's process on a signed-in phone, with no screen at all, as after a reboot. */
export async function aPocketedPhone({ device = anAndroid(), server = aServer() } = {}) {
  const log = createLog(device.storage);

  await createSavedAccount({ device, log }).write({ token: 'token', profile: ME });
  device.lifecycle.setState({ isInFront: false });
  const app = startApp({ device, server });
  await settle();

  function deliver(push) {
    server.socket.push('push', push);
    return settle();
  }

  return { app, device, server, deliver, shown: device.notifications.shown };
}
