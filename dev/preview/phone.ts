import { AppRegistry } from 'react-native';

import { APP_NAME, registerApp } from '@core/registerApp';
import { serverAt } from '@shared/services/server';

import { createBrowserDevice } from './device';
import { SERVER_URL } from './serverUrl';

registerApp({ device: createBrowserDevice(), server: serverAt(SERVER_URL) });

AppRegistry.runApplication(APP_NAME, { rootTag: document.getElementById('root') });
