import { zodResolver } from '@hookform/resolvers/zod';
import { periodSchema, type CycleLog, type Period } from '@tapri/contract';
import { useForm, type Control } from 'react-hook-form';
import * as z from 'zod';

import { useEditorExit } from '@shared/hooks/useDiscardGuard';
import { useSubmitFailure } from '@shared/hooks/useSubmitFailure';

import { withTypedSymptom } from '../store/symptoms';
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

  const form = useForm<PeriodFields, unknown, Period>({
    resolver: zodResolver(periodFieldsSchema),
    defaultValues: { start_date: day, end_date: null, symptoms: [], typedSymptom: '', ...log },
  });
  const showFailure = useSubmitFailure(form);
  const close = useEditorExit(form.formState.isDirty);

  function finishAfter(work: Promise<void>): Promise<void> {
    return work.then(close, showFailure);
  }

  return {
    control: form.control,
    isSaving: form.formState.isSubmitting,
    submit: () =>
      void form.handleSubmit(period => finishAfter(engine.savePeriod(period, log?.id)))(),
    remove: id => void finishAfter(engine.deletePeriod(id)),
  };
}
