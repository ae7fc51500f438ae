import type { Call } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@shared/components/IconBadge';
import { useDates } from '@shared/i18n/useDates';
import { useNameText } from '@shared/i18n/useNameText';
import { useAppNavigation } from '@shared/navigation/routes';
import { TodayButton } from '@shared/today/TodayButton';
import type { TodayRow } from '@shared/today/todayRow';

import { faceOf } from '../store/selectors';
import { useSeeCalls, useUnseenCalls } from './useCallHistory';
import { useEnterCall } from './useEnterCall';

/** One missed call can be returned from its row. Several open the Calls tab. */
export function useMissedCallRow(): TodayRow | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dates = useDates();
  const nameText = useNameText();
  const enter = useEnterCall();
  const markSeen = useSeeCalls();
  const { count, newest: call } = useUnseenCalls();
  if (!call) return null;

  const openCalls = (): void => navigation.navigate('Tabs', { screen: 'Calls' });

  function callBack({ conversation_id, media }: Call): void {
    enter({ conversation_id, media });
    markSeen();
  }

  return {
    id: 'missedCall',
    leading: (
      <IconBadge
        icon={call.media === 'video' ? 'missed-video-call' : 'phone-missed'}
        color="danger"
      />
    ),
    title: t('calls.today.missed', { count }),
    subtitle: `${dates.timeOrDay(call.started_at)} · ${nameText(faceOf(call).display_name)}`,
    onPress: openCalls,
    button:
      count === 1 ? (
        <TodayButton label={t('calls.today.callBack')} onPress={() => callBack(call)} />
      ) : (
        <TodayButton label={t('calls.today.see')} onPress={openCalls} />
      ),
  };
}
