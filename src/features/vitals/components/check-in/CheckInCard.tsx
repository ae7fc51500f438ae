import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { Card } from '@shared/components/Card';
import { Note } from '@shared/components/Note';
import { Text } from '@shared/components/Text';
import { useDebounced } from '@shared/hooks/useDebounced';
import { useDates } from '@shared/i18n/useDates';
import { useErrorText } from '@shared/i18n/useErrorText';
import { fromDay } from '@shared/utils/days';

import { useCheckInForm } from '../../hooks/useCheckInForm';
import { AmountField } from './AmountField';
import { ScaleField } from './ScaleField';

export function CheckInCard({ day, title }: { day: string; title: string }): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const dates = useDates();
  const { control, day: shownDay, isSaved, unsent, submit } = useCheckInForm(day);
  // A check-in that goes straight through should not flash the note.
  const isWaiting = useDebounced(unsent?.failure === null);

  return (
    <Card className="gap-2">
      <Text role="heading" variant="overline" color="secondary" className="pb-1">
        {shownDay === day ? title : dates.weekdayAndDate(fromDay(shownDay))}
      </Text>

      <AmountField control={control} measure="sleep_h" />
      <ScaleField control={control} measure="mood" />
      <ScaleField control={control} measure="energy" />
      <AmountField control={control} measure="water_glasses" />

      <Button
        label={isSaved ? t('vitals.checkIn.saved') : t('vitals.save')}
        icon={isSaved ? 'check' : undefined}
        variant={isSaved ? 'secondary' : 'primary'}
        onPress={submit}
        className="mt-1"
      />

      {isWaiting && <Note>{t('vitals.checkIn.waiting')}</Note>}
      {unsent?.failure && (
        <Text role="alert" variant="detail" color="danger">
          {t('vitals.checkIn.refused', { reason: errorText(unsent.failure) })}
        </Text>
      )}
    </Card>
  );
}
