import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_PAISE, PAISE_PER_RUPEE, type Transfer } from '@tapri/contract';
import { useForm, useWatch, type Control } from 'react-hook-form';
import * as z from 'zod';

import { SEND } from '@features/messages';
import { useEditorExit } from '@shared/hooks/useDiscardGuard';
import { useSession } from '@shared/session/useSession';

import { typedPaymentSchema } from '../store/amounts';

const formSchema = z.object({ amount: typedPaymentSchema });

interface PaymentForm {
  control: Control<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>;
  /** Undefined while the amount cannot be read. */
  paise: number | undefined;
  record: () => void;
  isBusy: boolean;
}

/** It starts at the suggested transfer, and may be changed to pay a part. */
export function usePaymentForm(chatId: string, { from, to, paise }: Transfer): PaymentForm {
  const { outbox, device } = useSession();
  const exit = useEditorExit(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      amount: (Math.min(paise, MAX_PAISE) / PAISE_PER_RUPEE).toFixed(2).replace('.00', ''),
    },
    mode: 'onChange',
  });

  const record = handleSubmit(({ amount }) => {
    const card = { kind: 'payment' as const, from, to, paise: amount };

    outbox.add(SEND, { chatId, content: { card } });
    device.haptics.tick();
    exit();
  });

  return {
    control,
    paise: typedPaymentSchema.safeParse(useWatch({ control, name: 'amount' })).data,
    record: () => void record(),
    isBusy: formState.isSubmitting || formState.isSubmitSuccessful,
  };
}
