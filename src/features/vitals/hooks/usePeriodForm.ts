import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { periodSchema, RUNNING_DAYS, type CycleLog, type Period } from '@tapri/contract';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { useDialogs } from '@shared/components/Dialogs';
import { useEditorExit } from '@shared/hooks/useDiscardGuard';
import { useSubmitFailure } from '@shared/hooks/useSubmitFailure';

import { daysBetween } from '../store/days';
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
  isBusy: boolean;
  submit: () => void;
  remove: (id: string) => void;
}

/** Edits `log`, or without one starts a period on `day`. It closes its screen when it is done. */
export function usePeriodForm(day: string, log: CycleLog | undefined): PeriodForm {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const engine = useHealthEngine();

  const form = useForm<PeriodFields, unknown, Period>({
    resolver: zodResolver(periodFieldsSchema),
    defaultValues: { start_date: day, end_date: null, symptoms: [], typedSymptom: '', ...log },
  });
  const showFailure = useSubmitFailure(form);
  const close = useEditorExit(form.formState.isDirty);

  const saving = useMutation({
    mutationFn: (period: Period) => engine.savePeriod(period, log?.id),
    onSuccess: close,
    onError: showFailure,
  });
  const deletion = useMutation({
    mutationFn: (id: string) => engine.deletePeriod(id),
    onSuccess: close,
    onError: showFailure,
  });

  function save(period: Period): void {
    const count = daysBetween(period.start_date, period.end_date ?? period.start_date) + 1;
    if (count <= RUNNING_DAYS) return saving.mutate(period);

    dialogs.confirm({
      title: t('vitals.period.longTitle', { count }),
      message: t('vitals.period.longMessage'),
      confirmLabel: t('vitals.period.saveLong'),
      variant: 'primary',
      onConfirm: () => saving.mutate(period),
    });
  }

  return {
    control: form.control,
    isBusy: saving.isPending || deletion.isPending,
    submit: () => void form.handleSubmit(save)(),
    remove: deletion.mutate,
  };
}
