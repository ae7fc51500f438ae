import { useQuery } from '@tanstack/react-query';
import type { Call } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@shared/components/IconBadge';
import { useDates } from '@shared/i18n/useDates';
import { useNameText } from '@shared/i18n/useNameText';
import { useAppNavigation } from '@shared/navigation/routes';
import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSession } from '@shared/session/useSession';
import { TodayButton } from '@shared/today/TodayButton';
import type { TodayRow } from '@shared/today/todayRow';

import { callService } from '../services/callService';
import { faceOf } from '../store/selectors';
import { UNSEEN_CALLS_KEY, useSeeCalls, useUnseenCallCount } from './useCallHistory';
import { useEnterCall } from './useEnterCall';

/** One missed call can be returned from its row. Several open the Calls tab. */
export function useMissedCallRow(): TodayRow | null {
  const { t } = useTranslation();
  const { api } = useSession();
  const navigation = useAppNavigation();
  const dates = useDates();
  const nameText = useNameText();
  const enter = useEnterCall();
  const markSeen = useSeeCalls();
  const count = useUnseenCallCount();

  const { data: call } = useQuery({
    ...KEPT_OFFLINE,
    queryKey: [...UNSEEN_CALLS_KEY, 'newest'],
    async queryFn() {
      const { items } = await callService.list(api, 'missed');
      return items.find(({ direction }) => direction === 'incoming') ?? null;
    },
    enabled: count > 0,
  });
  if (count === 0 || !call) return null;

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
    subtitle: `${nameText(faceOf(call).display_name)} · ${dates.timeOrDay(call.started_at)}`,
    onPress: openCalls,
    button:
      count === 1 ? (
        <TodayButton label={t('calls.today.callBack')} onPress={() => callBack(call)} />
      ) : (
        <TodayButton label={t('calls.today.see')} onPress={openCalls} />
      ),
  };
}
