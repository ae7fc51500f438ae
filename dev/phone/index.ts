import '@native/polyfills';

import { Alert, DevSettings, TurboModuleRegistry, type TurboModule } from 'react-native';

import { registerApp } from '@core/registerApp';
import { createNativeDevice } from '@native/device';
import { serverAt } from '@shared/services/server';

import { createFakePush } from '../fakePush';
import { readInbox } from '../inbox';

const BACKEND_PORT = 4000;

interface SourceCode extends TurboModule {
  getConstants(): { scriptURL: string };
}

// The computer that served this bundle also runs the backend, by whatever name the phone knows it.
const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCode>('SourceCode').getConstants();
const url = `http://${new URL(scriptURL).hostname}:${BACKEND_PORT}`;

DevSettings.addMenuItem('Show sign-in code', async () => {
  const [newest] = await readInbox(url);
  Alert.alert(newest?.to ?? 'No code yet', newest?.text);
});

const device = createNativeDevice();
const push = createFakePush(device.push);

DevSettings.addMenuItem('Fire an incoming call', push.fireIncomingCall);

registerApp({ device: { ...device, push }, server: serverAt(url) });
