import { zodResolver } from '@hookform/resolvers/zod';
import { periodSchema, type CycleLog, type Period } from '@tapri/contract';
import { useEffect, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import * as z from 'zod';

import { useSubmitFailure } from '@shared/hooks/useSubmitFailure';
import { useAppNavigation } from '@shared/navigation/routes';

import { withTypedSymptom } from '../store/symptoms';
import { useDiscardGuard } from './useDiscardGuard';
import { useHealthEngine } from './useHealth';

type PeriodFields = Period & { typedSymptom: string };
export type PeriodControl = Control<PeriodFields, unknown, Period>;

// A symptom that is typed and not yet added is saved with the rest.
const periodFieldsSchema = z.preprocess(
  ({ typedSymptom, ...period }: PeriodFields) => ({
    ...period,
    symptoms: withTypedSymptom(period.symptoms, typedSymptom),
  }),
  periodSchema,
);

interface PeriodForm {
  control: PeriodControl;
  isSaving: boolean;
  submit: () => void;
  remove: (id: string) => void;
}

/** Edits `log`, or without one starts a period on `day`. It closes its screen when it is done. */
export function usePeriodForm(day: string, log: CycleLog | undefined): PeriodForm {
  const engine = useHealthEngine();
  const navigation = useAppNavigation();
  const [isDone, setIsDone] = useState(false);

  const form = useForm<PeriodFields, unknown, Period>({
    resolver: zodResolver(periodFieldsSchema),
    defaultValues: { start_date: day, end_date: null, symptoms: [], typedSymptom: '', ...log },
  });
  const showFailure = useSubmitFailure(form);

  // Leaving waits for the render in which the guard is down.
  useDiscardGuard(form.formState.isDirty && !isDone);
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  function finishAfter(work: Promise<void>): Promise<void> {
    return work.then(() => setIsDone(true), showFailure);
  }

  return {
    control: form.control,
    isSaving: form.formState.isSubmitting,
    submit: () =>
      void form.handleSubmit(period => finishAfter(engine.savePeriod(period, log?.id)))(),
    remove: id => void finishAfter(engine.deletePeriod(id)),
  };
}
