import type { Call } from '@tapri/contract';
import type { TFunction } from 'i18next';

import { durationOf } from '../store/durations';
import { callerOf } from '../store/selectors';

/** "Incoming video call", and in a group, who it is from. */
export function describeRing(call: Call, t: TFunction): string {
  const name = call.kind === 'group' && callerOf(call)?.display_name;

  return name ? t(`calls.incomingFrom.${call.media}`, { name }) : t(`calls.incoming.${call.media}`);
}

/** "40 s", "24 min" or "1 h 5 min". */
export function describeDuration(totalSeconds: number, t: TFunction): string {
  const { hours, minutes, seconds } = durationOf(totalSeconds);

  if (hours > 0) return t('calls.duration.hours', { hours, minutes });
  if (minutes > 0) return t('calls.duration.minutes', { minutes });
  return t('calls.duration.seconds', { seconds });
}
