import { createContext } from 'react';
import { useStore } from 'zustand';

import { useProvided } from '../hooks/useProvided';
import type { Device } from './types';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  return useProvided(DeviceContext);
}

export function useIsOnline(): boolean {
  return useStore(useDevice().network, network => network.isOnline);
}

export function useIsInFront(): boolean {
  return useStore(useDevice().lifecycle, lifecycle => lifecycle.isInFront);
}
