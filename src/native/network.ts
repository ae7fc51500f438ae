import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';

import type { Device, NetworkState } from '@shared/device/types';

export function watchNetwork(serverUrl: string): Device['network'] {
  const network = createStore<NetworkState>(() => ({ isOnline: true, kind: 'unknown' }));

  // Left alone, NetInfo would poll an address of Google's.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/healthz`, useNativeReachability: false });

  // Either value is null until it is known, and unknown is not offline.
  NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
    network.setState({
      isOnline: isConnected !== false && isInternetReachable !== false,
      kind: type,
    });
  });

  return network;
}
