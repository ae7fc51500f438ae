import { AppRegistry } from 'react-native';

import type { Surroundings } from '@shared/session/session';
import '@shared/theme/global.css';

import { App } from './App';

/** The name under which the native projects look for the app. */
export const APP_NAME = 'Tapri';

export function registerApp(surroundings: Surroundings): void {
  AppRegistry.registerComponent(APP_NAME, () => () => <App {...surroundings} />);
}
