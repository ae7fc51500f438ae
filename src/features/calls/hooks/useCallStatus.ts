import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@shared/device/useDevice';
import { useErrorText } from '@shared/i18n/useErrorText';

import type { CurrentCall } from '../store/callState';
import { clockOf } from '../store/durations';
import { phaseOf } from '../store/selectors';

/** "Ringing…", the running timer, or why the call is over. */
export function useCallStatus(current: CurrentCall): string {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const isOnline = useIsOnline();
  const seconds = useSecondsSince(current.connectedAt);
  const { ending } = current;

  if (ending?.reason === 'failed') return errorText(ending.error);
  if (ending?.reason === 'denied') return t(`calls.denied.${ending.permission}.title`);
  if (ending) return t(`calls.status.${ending.reason}`);
  if (current.isOnHold) return t('calls.status.onHold');

  const phase = isOnline ? phaseOf(current) : 'reconnecting';
  return phase === 'connected' ? clockOf(seconds) : t(`calls.status.${phase}`);
}

function useSecondsSince(start: number | null): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (start === null) return;

    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [start]);

  return start === null ? 0 : Math.max(0, Math.floor((now - start) / 1000));
}
