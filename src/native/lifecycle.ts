import { AppState } from 'react-native';
import { createStore } from 'zustand';

import type { Device } from '@shared/device/types';

export function watchLifecycle(): Device['lifecycle'] {
  const lifecycle = createStore(() => ({ isInFront: AppState.currentState === 'active' }));

  AppState.addEventListener('change', state =>
    lifecycle.setState({ isInFront: state === 'active' }),
  );

  return lifecycle;
}
