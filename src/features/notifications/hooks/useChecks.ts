import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { BackgroundSetting } from '@shared/device/background';
import type { Device } from '@shared/device/types';
import { useSession } from '@shared/session/useSession';

import { createReachability } from '../engine/reachability';
import { ACCESS_KEY } from './useNotificationAccess';

/** One thing that decides whether a closed app hears of messages and calls. */
export interface Check {
  name: BackgroundSetting | 'service';
  state: 'good' | 'bad' | 'unknown';
}

/** Read again on every return to the app, such as from the phone's settings. */
export function useChecks(): UseQueryResult<Check[]> {
  const { device, engineOf } = useSession();
  const reachability = engineOf(createReachability);
  const { staysConnected } = useStore(reachability.store);

  return useQuery({
    queryKey: [...ACCESS_KEY, 'checks', staysConnected],
    queryFn: () => reachability.refresh().then(() => readChecks(device, staysConnected)),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

async function readChecks(
  { notifications, foregroundService, background }: Device,
  staysConnected: boolean,
): Promise<Check[]> {
  const isAllowed = await notifications.isAllowed();
  if (!background) return [check('notifications', isAllowed)];

  const access = await background.readAccess();
  const checks = [
    check('notifications', isAllowed && access.hasChannelsOn),
    check('service', staysConnected && (await foregroundService.isRunning())),
    check('battery', !access.isBatteryOptimised),
    check('fullScreen', access.mayRingFullScreen),
  ];

  return access.hasAutostartList ? [...checks, { name: 'autostart', state: 'unknown' }] : checks;
}

function check(name: Check['name'], isGood: boolean): Check {
  return { name, state: isGood ? 'good' : 'bad' };
}
