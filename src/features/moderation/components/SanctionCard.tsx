import type { Sanction } from '@tapri/contract';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { Card } from '@shared/components/Card';
import { Note } from '@shared/components/Note';
import { Text } from '@shared/components/Text';
import { useDates } from '@shared/i18n/useDates';
import { useAppNavigation } from '@shared/navigation/routes';

import { useDecisionTitle } from '../hooks/useDecisionTitle';
import { useReasonText } from '../hooks/useReasonText';
import { Quote } from './Quote';

/** A decision against the member, as they see it. */
export function SanctionCard({ sanction }: { sanction: Sanction }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reasonText = useReasonText();
  const dates = useDates();
  const title = useDecisionTitle(sanction);

  const { id, target_type, excerpt, reason, created_at, undone_at, appeal, answer } = sanction;
  const facts = compact([
    undone_at && t('moderation.undone'),
    target_type && t(`moderation.targets.${target_type}`),
    dates.timeOrDay(created_at),
  ]);

  return (
    <Card className="gap-2">
      <Text variant="overline" color={undone_at ? 'success' : 'danger'}>
        {facts.join(' · ')}
      </Text>
      <Text variant="strong">{title}</Text>
      <Quote label={t('moderation.reason')} text={reasonText(reason)} />
      <Quote label={t('moderation.standing.youWrote')} text={excerpt} />
      <Quote label={t('moderation.appeal.yours')} text={appeal} />
      <Quote
        label={t(undone_at ? 'moderation.standing.undone' : 'moderation.standing.upheld')}
        text={answer && reasonText(answer)}
      />
      {appeal !== null && answer === null && <Note>{t('moderation.appeal.waiting')}</Note>}
      {appeal === null && answer === null && (
        <Button
          variant="secondary"
          label={t('moderation.appeal.title')}
          onPress={() => navigation.navigate('Appeal', { sanctionId: id })}
        />
      )}
    </Card>
  );
}
