import type { Decision } from '@tapri/contract';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@shared/components/Button';
import { useDates } from '@shared/i18n/useDates';
import { useAppNavigation } from '@shared/navigation/routes';

import { useDecisionTitle } from '../hooks/useDecisionTitle';
import { useReasonText } from '../hooks/useReasonText';
import { EvidenceCard } from './EvidenceCard';
import { Quote } from './Quote';

export function DecisionCard({ item }: { item: Decision }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reasonText = useReasonText();
  const dates = useDates();

  const facts = compact([item.undone_at && t('moderation.undone'), useDecisionTitle(item)]);
  const signature = compact([item.moderator_name, dates.timeOrDay(item.created_at)]);
  const isAppealed = item.appeal !== null && item.answer === null;
  const outcomes = isAppealed ? (['uphold', 'undo'] as const) : (['undo'] as const);

  return (
    <EvidenceCard item={item} facts={facts} color={item.undone_at ? 'secondary' : 'accent'}>
      <Quote label={signature.join(' · ')} text={reasonText(item.reason)} />
      <Quote label={t('moderation.appeal.theirs')} text={item.appeal} />
      <Quote label={t('moderation.appeal.answer')} text={item.answer} />
      {!item.undone_at && (
        <View className="flex-row gap-2">
          {outcomes.map(outcome => (
            <Button
              key={outcome}
              variant="secondary"
              label={t(`moderation.review.${outcome}.title`)}
              onPress={() => navigation.navigate('Review', { decisionId: item.id, outcome })}
              className="flex-1"
            />
          ))}
        </View>
      )}
    </EvidenceCard>
  );
}
