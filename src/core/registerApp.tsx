import { AppRegistry } from 'react-native';

import type { Surroundings } from '@shared/session/connection';
import '@shared/theme/global.css';

import { App } from './App';
import { startApp } from './startApp';

/** The name under which the native projects look for the app. */
export const APP_NAME = 'Tapri';

export function registerApp(surroundings: Surroundings): void {
  const app = startApp(surroundings);

  AppRegistry.registerComponent(APP_NAME, () => () => <App {...app} />);
}
