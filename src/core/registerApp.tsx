import { AppRegistry } from 'react-native';

import { startNotifier } from '@features/notifications';
import type { Surroundings } from '@shared/session/session';
import '@shared/theme/global.css';

import { App } from './App';
import { createI18n } from './i18n';

/** The name under which the native projects look for the app. */
export const APP_NAME = 'Tapri';

export function registerApp(surroundings: Surroundings): void {
  const i18n = createI18n(surroundings.device);
  const notifier = startNotifier(surroundings, i18n);

  AppRegistry.registerComponent(APP_NAME, () => () => (
    <App {...surroundings} i18n={i18n} notifier={notifier} />
  ));
}
