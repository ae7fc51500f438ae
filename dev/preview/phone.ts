import { noop } from 'es-toolkit';
import { AppRegistry } from 'react-native';

import { APP_NAME, registerApp } from '@core/registerApp';
import { serverAt } from '@shared/services/server';

import { createFakePush } from '../fakePush';
import { createBrowserDevice } from './device';
import { SERVER_URL } from './serverUrl';

// A phone's fonts are in the app. A browser would wait for a first use, which may come offline.
for (const font of document.fonts) font.load().catch(noop);

const device = createBrowserDevice();
const push = createFakePush(device.push);

// The buttons beside the phone send these.
window.addEventListener('message', ({ data }) => {
  if (data === 'fire-call') push.fireIncomingCall();
  if (data === 'open-shade') document.getElementById('shade')?.showPopover();
});

registerApp({ device: { ...device, push }, server: serverAt(SERVER_URL) });

AppRegistry.runApplication(APP_NAME, { rootTag: document.getElementById('root') });
