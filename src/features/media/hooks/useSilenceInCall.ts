import { use, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@shared/components/Toast';

import { PlayersAllowedContext } from '../components/Player';

/** For sound with no picture: during a call, undoes a press on Play and says why. */
export function useSilenceInCall(isPlaying: boolean, pause: () => void): void {
  const { t } = useTranslation();
  const toast = useToast();
  const isRefused = !use(PlayersAllowedContext) && isPlaying;

  const refuse = useEffectEvent(() => {
    toast.show(t('media.inCall'));
    pause();
  });

  useEffect(() => {
    if (isRefused) refuse();
  }, [isRefused]);
}
