import './src/native/polyfills';

import { releaseServerUrl } from '@config/env';
import { registerApp } from '@core/registerApp';
import { createNativeDevice } from '@native/device';
import { serverAt } from '@shared/services/server';

registerApp({ device: createNativeDevice(), server: serverAt(releaseServerUrl()) });
