import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

import { ReasonEditor } from '../components/ReasonEditor';
import { queueService } from '../services/queueService';
import { MODERATION_KEY } from '../store/keys';

/** Undoes a decision, or upholds it against an appeal. */
export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactNode {
  const { decisionId, outcome } = route.params;
  const { t } = useTranslation();
  const { api, queryClient } = useSession();
  const title = t(`moderation.review.${outcome}.title`);

  async function review(reason: string): Promise<void> {
    await queueService.review(api, decisionId, outcome, reason);
    await queryClient.invalidateQueries({ queryKey: MODERATION_KEY });
  }

  return (
    <ReasonEditor
      title={title}
      label={t('moderation.reason')}
      hint={t(`moderation.review.${outcome}.hint`)}
      submitLabel={title}
      onSubmit={review}
    />
  );
}
