import { zodResolver } from '@hookform/resolvers/zod';
import { splitSchema, upiIdSchema, type Split } from '@tapri/contract';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import * as z from 'zod';

import { SEND, type Chat } from '@features/messages';
import { useLeaveWhenSaved } from '@shared/hooks/useDiscardGuard';
import { useSaved } from '@shared/session/useSaved';
import { useSession } from '@shared/session/useSession';
import { blankOr } from '@shared/utils/blankOr';

import { typedAmountSchema } from '../store/amounts';
import { divide, EQUALLY, inTurnFrom, type Division, type Outcome } from '../store/division';

const ownBillSchema = splitSchema
  .pick({ title: true })
  .extend({ amount: typedAmountSchema, upi_id: blankOr(upiIdSchema) });
const othersBillSchema = ownBillSchema.extend({ upi_id: blankOr(z.string()) });

interface SplitForm extends Outcome {
  control: Control<z.input<typeof ownBillSchema>, unknown, z.output<typeof ownBillSchema>>;
  payerId: string;
  setPayerId: (id: string) => void;
  division: Division;
  setDivision: (division: Division) => void;
  submit: () => Promise<void>;
  isBusy: boolean;
}

export function useSplitForm(chat: Chat, title: string): SplitForm {
  const { memberId, outbox } = useSession();
  const [savedUpiId, saveUpiId] = useSaved('upiId', upiIdSchema);
  const [payerId, setPayerId] = useState(memberId);
  const [division, setDivision] = useState(EQUALLY);
  const [draw] = useState(Math.random);
  const [isSent, setIsSent] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(payerId === memberId ? ownBillSchema : othersBillSchema),
    values: { amount: '', title, upi_id: savedUpiId ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  useLeaveWhenSaved({ isStarted: formState.isDirty || division !== EQUALLY, isSaved: isSent });

  const memberIds = chat.members.map(member => member.profile_id);
  const total = typedAmountSchema.safeParse(useWatch({ control, name: 'amount' })).data ?? 0;
  const { shares, problem } = divide(total, inTurnFrom(draw, memberIds), payerId, division);

  const submit = handleSubmit(words => {
    if (problem) return;

    const payer = payerId === memberId ? { upi_id: words.upi_id } : { paid_by: payerId };
    const card: Split = { kind: 'split', title: words.title, ...payer, shares };

    outbox.add(SEND, { chatId: chat.id, content: { card } });
    if (card.upi_id) saveUpiId(card.upi_id);
    setIsSent(true);
  });

  return {
    control,
    payerId,
    setPayerId,
    division,
    setDivision,
    shares,
    problem: total > 0 ? problem : undefined,
    submit,
    isBusy: formState.isSubmitting || isSent,
  };
}
