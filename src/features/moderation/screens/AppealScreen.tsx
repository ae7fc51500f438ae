import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

import { ReasonEditor } from '../components/ReasonEditor';
import { standingService } from '../services/standingService';
import { STANDING_KEY } from '../store/keys';

export function AppealScreen({ route }: ScreenProps<'Appeal'>): ReactNode {
  const { t } = useTranslation();
  const { api, queryClient } = useSession();

  // It does not go through the outbox, which stands still while a member is suspended.
  async function appeal(reason: string): Promise<void> {
    await standingService.appeal(api, { sanction_id: route.params.sanctionId, reason });
    await queryClient.invalidateQueries({ queryKey: STANDING_KEY });
  }

  return (
    <ReasonEditor
      title={t('moderation.appeal.title')}
      label={t('moderation.appeal.label')}
      hint={t('moderation.appeal.hint')}
      submitLabel={t('moderation.appeal.send')}
      onSubmit={appeal}
    />
  );
}
