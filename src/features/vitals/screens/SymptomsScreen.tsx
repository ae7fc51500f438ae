import { zodResolver } from '@hookform/resolvers/zod';
import { sentSymptomsSchema, type SentSymptoms, type SymptomDay } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button } from '@shared/components/Button';
import { Footer } from '@shared/components/Footer';
import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { useEditorExit } from '@shared/hooks/useDiscardGuard';
import { useDates } from '@shared/i18n/useDates';
import type { ScreenProps } from '@shared/navigation/routes';
import { fromDay } from '@shared/utils/days';

import { SymptomsField } from '../components/cycle/SymptomsField';
import { useHealth, useHealthEngine } from '../hooks/useHealth';
import { withTypedSymptom } from '../store/symptoms';

type Fields = Pick<SymptomDay, 'symptoms'> & { typedSymptom: string };

const fieldsSchema = z.preprocess(
  ({ symptoms, typedSymptom }: Fields) => ({ symptoms: withTypedSymptom(symptoms, typedSymptom) }),
  sentSymptomsSchema,
);

export function SymptomsScreen({ route }: ScreenProps<'Symptoms'>): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const engine = useHealthEngine();
  const { day } = route.params;

  const { control, formState, handleSubmit } = useForm<Fields, unknown, SentSymptoms>({
    resolver: zodResolver(fieldsSchema),
    defaultValues: { symptoms: useHealth().symptoms[day] ?? [], typedSymptom: '' },
  });
  const symptoms = useController({ control, name: 'symptoms' });
  const typedSymptom = useController({ control, name: 'typedSymptom' });
  const close = useEditorExit(formState.isDirty);

  const save = handleSubmit(fields => {
    engine.saveSymptoms(day, fields.symptoms);
    close();
  });

  return (
    <Screen>
      <Header title={dates.weekdayAndDate(fromDay(day))} />

      <ScrollBody>
        <SymptomsField symptoms={symptoms} typedSymptom={typedSymptom} />
      </ScrollBody>

      <Footer>
        <Button size="large" label={t('vitals.save')} onPress={() => void save()} />
      </Footer>
    </Screen>
  );
}
