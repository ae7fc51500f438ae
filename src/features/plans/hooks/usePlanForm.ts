import { zodResolver } from '@hookform/resolvers/zod';
import {
  isTooFarAhead,
  meetingPlaceNameSchema,
  planSchema,
  pointSchema,
  refuseAs,
  type Card,
  type Plan,
} from '@tapri/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import type * as z from 'zod';

import { SEND } from '@features/messages';
import { useEditorExit } from '@shared/hooks/useDiscardGuard';
import { useSession } from '@shared/session/useSession';
import { blankOr } from '@shared/utils/blankOr';

const formSchema = planSchema
  .pick({ title: true })
  .extend({
    starts_at: planSchema.shape.starts_at.refine(isToCome, refuseAs('invalid_plan_time')),
    placeName: blankOr(meetingPlaceNameSchema),
    point: pointSchema.nullable(),
  })
  .refine(({ placeName, point }) => placeName || !point, {
    ...refuseAs('invalid_place_name'),
    path: ['placeName'],
  });

type PlanValues = z.input<typeof formSchema>;

export type PlanControl = Control<PlanValues, unknown, z.output<typeof formSchema>>;

interface PlanForm {
  control: PlanControl;
  submit: () => Promise<void>;
  isBusy: boolean;
}

export function usePlanForm(chatId: string, source?: Card): PlanForm {
  const { outbox } = useSession();
  const [defaultValues] = useState(() => firstValuesFrom(source));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues,
  });
  const exit = useEditorExit(formState.isDirty);

  const submit = handleSubmit(({ placeName: name, point, ...rest }) => {
    const place = name ? { name, point: point ?? undefined } : undefined;
    const card: Plan = { kind: 'plan', ...rest, place };

    outbox.add(SEND, { chatId, content: { card } });
    exit();
  });

  return { control, submit, isBusy: formState.isSubmitting || formState.isSubmitSuccessful };
}

function isToCome(starts_at: string): boolean {
  return (
    new Date(starts_at) >= startOfMinute(Date.now()) && !isTooFarAhead({ starts_at }, Date.now())
  );
}

function firstValuesFrom(source?: Card): PlanValues {
  const inAboutAnHour = roundToNearestMinutes(addMinutes(Date.now(), 60), { nearestTo: 30 });
  const place = source?.kind === 'place' ? source : null;

  return {
    title: '',
    starts_at: inAboutAnHour.toISOString(),
    placeName: place?.name ?? '',
    point: place && { lat: place.lat, lng: place.lng },
  };
}
