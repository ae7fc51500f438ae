import { zodResolver } from '@hookform/resolvers/zod';
import { PAISE_PER_RUPEE, splitEvenly, splitSchema, type Share } from '@tapri/contract';
import { difference, sortBy, xor } from 'es-toolkit';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import type * as z from 'zod';

import { SEND, type Chat } from '@features/messages';
import { useToast } from '@shared/components/Toast';
import { useLeaveWhenSaved } from '@shared/hooks/useDiscardGuard';
import { useSaved } from '@shared/session/useSaved';
import { useSession } from '@shared/session/useSession';

import { typedAmountSchema } from '../store/splits';

const wordsSchema = splitSchema.pick({ title: true, upi_id: true });
const formSchema = wordsSchema.extend({ amount: typedAmountSchema });

interface SplitForm {
  control: Control<z.input<typeof formSchema>>;
  /** The member comes first, so that they are the first to take an odd rupee. */
  people: Chat['members'];
  /** One for each person who is picked. They are zero until the amount can be read. */
  shares: Share[];
  toggle: (profileId: string) => void;
  submit: () => Promise<void>;
  isBusy: boolean;
}

export function useSplitForm(chat: Chat, title: string): SplitForm {
  const { memberId, outbox } = useSession();
  const toast = useToast();
  const [savedUpiId, saveUpiId] = useSaved('upiId', splitSchema.shape.upi_id);
  const [leftOutIds, setLeftOutIds] = useState<string[]>([]);
  const [isSent, setIsSent] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema, undefined, { raw: true }),
    values: { amount: '', title, upi_id: savedUpiId ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  useLeaveWhenSaved({ isStarted: formState.isDirty, isSaved: isSent });

  const people = sortBy(chat.members, [member => member.profile_id !== memberId]);
  const pickedIds = difference(
    people.map(member => member.profile_id),
    leftOutIds,
  );
  const total = typedAmountSchema.safeParse(useWatch({ control, name: 'amount' })).data ?? 0;
  const shares = splitEvenly(total, pickedIds);

  const submit = handleSubmit(typed => {
    if (pickedIds.every(id => id === memberId)) return toast.showError('nobody_to_split_with');
    if (shares.some(share => share.paise < PAISE_PER_RUPEE))
      return setError('amount', { message: 'share_too_small' }, { shouldFocus: true });

    const words = wordsSchema.parse(typed);
    outbox.add(SEND, { chatId: chat.id, content: { card: { kind: 'split', ...words, shares } } });
    saveUpiId(words.upi_id);
    setIsSent(true);
  });

  return {
    control,
    people,
    shares,
    toggle: id => setLeftOutIds(xor(leftOutIds, [id])),
    submit,
    isBusy: formState.isSubmitting || isSent,
  };
}
