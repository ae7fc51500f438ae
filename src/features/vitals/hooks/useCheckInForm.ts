import { zodResolver } from '@hookform/resolvers/zod';
import { checkInSchema, MEASURES, type CheckIn, type Measure } from '@tapri/contract';
import { mapValues } from 'es-toolkit';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import * as z from 'zod';

import { useToast } from '@shared/components/Toast';
import { useDiscardGuard } from '@shared/hooks/useDiscardGuard';

import { readAmount } from '../store/amounts';
import type { Unsent } from '../store/healthState';
import { useHealth, useHealthEngine } from './useHealth';

type TypedCheckIn = Record<Measure, string>;
export type CheckInControl = Control<TypedCheckIn, unknown, CheckIn>;

const STARTING_VALUES: TypedCheckIn = { sleep_h: '7', mood: '', energy: '', water_glasses: '4' };

const typedCheckInSchema = z
  .record(z.enum(MEASURES), z.string().transform(readAmount))
  .pipe(checkInSchema);

interface CheckInForm {
  control: CheckInControl;
  /** What is filled in stays with its day, so past midnight this can be the day before. */
  day: string;
  /** Whether the form shows just what is saved for the day, on the phone at least. */
  isSaved: boolean;
  unsent: Unsent | undefined;
  submit: () => void;
}

export function useCheckInForm(wantedDay: string): CheckInForm {
  const [day, setDay] = useState(wantedDay);
  const engine = useHealthEngine();
  const toast = useToast();
  const health = useHealth();
  const unsent = health.unsent[day];
  const latest = unsent?.payload.checkIn ?? health.stored[day];

  const form = useForm({
    resolver: zodResolver(typedCheckInSchema),
    mode: 'onChange',
    values: latest ? mapValues(latest, String) : STARTING_VALUES,
    // A download that lands while the member is typing leaves their changes alone.
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, dirtyFields } = form.formState;
  useDiscardGuard(isDirty);
  if (day !== wantedDay && !isDirty) setDay(wantedDay);

  async function save(checkIn: CheckIn): Promise<void> {
    // Another phone may have stored the real value of a measure that still shows its starting one.
    const neverSet = latest ? (unsent?.payload.untouched ?? []) : MEASURES;
    const untouched = neverSet.filter(measure => !dirtyFields[measure]);

    Keyboard.dismiss();
    await engine.saveCheckIn(day, checkIn, untouched);
    form.reset(mapValues(checkIn, String), { keepDirtyValues: false });
  }

  return {
    control: form.control,
    day,
    isSaved: latest !== undefined && !isDirty && !unsent?.failure,
    unsent,
    submit: () => void form.handleSubmit(save)().catch(toast.showError),
  };
}
