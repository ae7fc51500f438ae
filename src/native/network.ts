import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { createStore } from 'zustand';

import type { Device, NetworkState } from '@shared/device/types';

export function watchNetwork(): Device['network'] {
  const network = createStore<NetworkState>(() => ({ isOnline: true, kind: 'unknown' }));

  // Left alone, NetInfo would poll an address of Google's. Android has a verdict of its own.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // Either value is null until it is known, and unknown is not offline.
  NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
    network.setState({
      isOnline: isConnected !== false,
      lacksInternet: Platform.OS === 'android' && isInternetReachable === false,
      kind: type,
    });
  });

  return network;
}
