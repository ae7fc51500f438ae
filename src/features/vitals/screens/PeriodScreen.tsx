import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { useDialogs } from '@shared/components/Dialogs';
import { Footer } from '@shared/components/Footer';
import { Header } from '@shared/components/Header';
import { IconButton } from '@shared/components/IconButton';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { useToday } from '@shared/hooks/useToday';
import type { ScreenProps } from '@shared/navigation/routes';

import { PeriodDates } from '../components/cycle/PeriodDates';
import { SymptomsField } from '../components/cycle/SymptomsField';
import { useHealth } from '../hooks/useHealth';
import { usePeriodForm } from '../hooks/usePeriodForm';
import { logCovering } from '../store/cycleDays';

/** Edits the period that covers the given day, and otherwise logs a new one. */
export function PeriodScreen({ route }: ScreenProps<'Period'>): ReactNode {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const { cycleLogs } = useHealth();
  const today = useToday();
  const day = route.params?.day ?? today;
  const [log] = useState(() => logCovering(cycleLogs, day, today));
  const { control, isBusy, submit, remove } = usePeriodForm(day, log);
  const symptoms = useController({ control, name: 'symptoms' });
  const typedSymptom = useController({ control, name: 'typedSymptom' });

  function askToDelete(id: string): void {
    dialogs.confirm({
      title: t('vitals.period.deleteTitle'),
      message: t('vitals.period.deleteMessage'),
      confirmLabel: t('vitals.period.delete'),
      onConfirm: () => remove(id),
    });
  }

  return (
    <Screen>
      <Header title={log ? t('vitals.period.edit') : t('vitals.period.log')}>
        {log && (
          <IconButton
            icon="delete"
            label={t('vitals.period.delete')}
            disabled={isBusy}
            onPress={() => askToDelete(log.id)}
          />
        )}
      </Header>

      <ScrollBody>
        <PeriodDates control={control} />
        <SymptomsField symptoms={symptoms} typedSymptom={typedSymptom} />
      </ScrollBody>

      <Footer>
        <Button size="large" label={t('vitals.save')} isBusy={isBusy} onPress={submit} />
      </Footer>
    </Screen>
  );
}
