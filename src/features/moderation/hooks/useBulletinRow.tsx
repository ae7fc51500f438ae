import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { ChaiGlass } from '@shared/components/ChaiGlass';
import { useDialogs } from '@shared/components/Dialogs';
import { useLanguage } from '@shared/i18n/language';
import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSaved } from '@shared/session/useSaved';
import { useSession } from '@shared/session/useSession';
import type { TodayRow } from '@shared/today/todayRow';

import { standingService } from '../services/standingService';
import { BULLETINS_KEY } from '../store/keys';

const idsSchema = z.array(z.string());

/** The operator's newest notice that the member has not put away. */
export function useBulletinRow(): TodayRow | null {
  const { t } = useTranslation();
  const { api } = useSession();
  const language = useLanguage();
  const dialogs = useDialogs();
  const [readIds, saveReadIds] = useSaved('bulletinsRead', idsSchema);
  const { data: bulletins = [] } = useQuery({
    ...KEPT_OFFLINE,
    queryKey: [...BULLETINS_KEY, language],
    queryFn: () => standingService.listBulletins(api, language),
  });

  const unread = bulletins.find(({ id }) => !readIds?.includes(id));
  if (!unread || readIds === undefined) return null;

  return {
    id: 'bulletin',
    leading: <ChaiGlass size={40} />,
    title: t('moderation.bulletin.title'),
    subtitle: unread.text,
    onPress: () =>
      dialogs.confirm({
        title: t('moderation.bulletin.title'),
        message: unread.text,
        confirmLabel: t('moderation.bulletin.putAway'),
        variant: 'primary',
        onConfirm: () => saveReadIds([...(readIds ?? []), unread.id]),
      }),
  };
}
