import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardFormProps } from '@shared/cards/cardKind';
import { Button } from '@shared/components/Button';
import { Footer } from '@shared/components/Footer';
import { FormField } from '@shared/components/FormField';
import { Header } from '@shared/components/Header';
import { Note } from '@shared/components/Note';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';

import { PlaceField } from '../components/PlaceField';
import { StartFields } from '../components/StartFields';
import { usePlanForm } from '../hooks/usePlanForm';

export function NewPlanScreen({ chatId, source }: CardFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, submit, isBusy } = usePlanForm(chatId, source);

  return (
    <Screen>
      <Header title={t('cards.plan.new')} />

      <ScrollBody>
        <FormField
          control={control}
          name="title"
          label={t('cards.plan.title')}
          placeholder={t('cards.plan.example')}
          autoFocus
        />
        <StartFields control={control} />
        <PlaceField control={control} />
        <Note>{t('cards.plan.reminderNote')}</Note>
      </ScrollBody>

      <Footer>
        <Button
          size="large"
          label={t('cards.plan.send')}
          isBusy={isBusy}
          onPress={() => void submit()}
        />
      </Footer>
    </Screen>
  );
}
