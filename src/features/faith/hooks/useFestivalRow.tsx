import { useQuery } from '@tanstack/react-query';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Icon } from '@shared/components/Icon';
import { IconBadge } from '@shared/components/IconBadge';
import { useToday } from '@shared/hooks/useToday';
import { useLanguage } from '@shared/i18n/language';
import { useAppNavigation } from '@shared/navigation/routes';
import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSession } from '@shared/session/useSession';
import type { TodayRow } from '@shared/today/todayRow';
import { fromDay } from '@shared/utils/days';

import { upcoming } from '../calendar';
import { faithService } from '../services/faithService';
import { useTraditions } from './useTraditions';

const REFRESH_MS = 24 * 60 * 60_000;

/** A festival of the member's own traditions, today or tomorrow. */
export function useFestivalRow(): TodayRow | null {
  const { t } = useTranslation();
  const { api } = useSession();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const today = fromDay(useToday());
  const [traditions = []] = useTraditions();

  const { data: festivals = [] } = useQuery({
    ...KEPT_OFFLINE,
    queryKey: ['festivals', language],
    queryFn: () => faithService.listFestivals(api, language),
    enabled: traditions.length > 0,
    staleTime: REFRESH_MS,
  });
  const [festival] = upcoming(today, festivals, traditions);
  if (!festival) return null;

  const daysAway = differenceInCalendarDays(fromDay(festival.date), today);
  if (daysAway > 1) return null;

  const day = t(daysAway === 0 ? 'common.today' : 'faith.tomorrow');

  return {
    id: 'festival',
    leading: <IconBadge icon="event" color="accent" />,
    title: festival.name,
    subtitle: compact([day, festival.is_expected && t('faith.expected')]).join(' · '),
    onPress: () => navigation.navigate('Faith'),
    trailing: <Icon name="chevron-right" color="secondary" />,
  };
}
