import { useTranslation } from 'react-i18next';

import { IconBadge } from '@shared/components/IconBadge';
import { useAppNavigation } from '@shared/navigation/routes';
import type { TodayRow } from '@shared/today/todayRow';

import { useQueueSize } from './useQueue';
import { useStanding } from './useStanding';

export function useStandingRow(): TodayRow | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useStanding().data?.unseen_count;
  if (!count) return null;

  return {
    id: 'standing',
    leading: <IconBadge icon="gavel" color="danger" size={40} />,
    title: t('moderation.standing.title'),
    subtitle: t('moderation.standing.unseen', { count }),
    onPress: () => navigation.navigate('Standing'),
  };
}

export function useQueueRow(): TodayRow | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { cases, appeals } = useQueueSize();
  if (cases + appeals === 0) return null;

  return {
    id: 'queue',
    leading: <IconBadge icon="shield" color="accent" size={40} />,
    title: t('moderation.toReview'),
    subtitle: t('moderation.waiting', { count: cases + appeals }),
    onPress: () => navigation.navigate('Moderation'),
  };
}
