import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_FILES_AT_ONCE } from '@features/messages';
import { useToast } from '@shared/components/Toast';
import type { IncomingShare } from '@shared/device/shares';
import { useAppNavigation } from '@shared/navigation/routes';
import { useCurrentRoute } from '@shared/navigation/useCurrentRoute';
import { useSession } from '@shared/session/useSession';

import { readShare } from '../store/incoming';

/** Opens the chat picker with what another app has shared. It sits beside the navigator. */
export function IncomingShares(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useAppNavigation();
  const { device, log } = useSession();
  const isNavigatorReady = useCurrentRoute(route => route !== undefined);

  function open(incoming: IncomingShare | null): void {
    if (!incoming) return;

    const share = readShare(incoming);
    if ('problem' in share)
      toast.show(t(`sharing.problems.${share.problem}`, { limit: MAX_FILES_AT_ONCE }));
    else navigation.navigate('Share', share);
  }

  const take = useEffectEvent(() => {
    device.shares.take().then(open, (error: unknown) => {
      log.record('reading a share', error);
      toast.show(t('sharing.problems.unreadable'));
    });
  });

  useEffect(() => {
    if (!isNavigatorReady) return;

    take();
    return device.lifecycle.subscribe(({ isInFront }) => isInFront && take());
  }, [device, isNavigatorReady]);

  return null;
}
