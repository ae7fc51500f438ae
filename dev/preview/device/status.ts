import { createStore } from 'zustand';

import type { Device } from '@shared/device/types';

export function watchNetwork(): Device['network'] {
  const network = createStore(() => ({ isOnline: navigator.onLine, kind: 'browser' }));

  window.addEventListener('online', () => network.setState({ isOnline: true }));
  window.addEventListener('offline', () => network.setState({ isOnline: false }));

  return network;
}

export function watchLifecycle(): Device['lifecycle'] {
  const lifecycle = createStore(() => ({ isInFront: !document.hidden }));

  document.addEventListener('visibilitychange', () =>
    lifecycle.setState({ isInFront: !document.hidden }),
  );

  return lifecycle;
}
