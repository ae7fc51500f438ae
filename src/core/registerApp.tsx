import { AppRegistry } from 'react-native';

import { startNotifier } from '@features/notifications';
import type { Surroundings } from '@shared/session/session';
import '@shared/theme/global.css';

import { App } from './App';
import { createI18n } from './i18n';

/** The name under which the native projects look for the app. */
export const APP_NAME = 'Tapri';

export function registerApp(surroundings: Surroundings): void {
  const notifier = startNotifier(surroundings, createI18n().t);

  AppRegistry.registerComponent(APP_NAME, () => () => (
    <App {...surroundings} notifier={notifier} />
  ));
}
