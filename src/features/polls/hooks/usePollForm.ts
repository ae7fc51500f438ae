import { zodResolver } from '@hookform/resolvers/zod';
import {
  indexOfRepeat,
  MAX_POLL_OPTIONS,
  MIN_POLL_OPTIONS,
  pollOptionSchema,
  pollSchema,
} from '@tapri/contract';
import { compact, dropRightWhile } from 'es-toolkit';
import { useForm, useWatch, type Control } from 'react-hook-form';
import * as z from 'zod';

import { SEND } from '@features/messages';
import { useEditorExit } from '@shared/hooks/useDiscardGuard';
import { useSession } from '@shared/session/useSession';
import { blankOr } from '@shared/utils/blankOr';

const formSchema = pollSchema.omit({ kind: true }).extend({
  options: z.array(blankOr(pollOptionSchema)).superRefine((options, context) => {
    const repeat = indexOfRepeat(options.map(option => option ?? ''));

    if (repeat >= 0)
      context.addIssue({ code: 'custom', message: 'repeated_option', path: [repeat] });
    if (compact(options).length < MIN_POLL_OPTIONS) {
      const path = [options.indexOf(undefined)];
      context.addIssue({ code: 'custom', message: 'invalid_option_count', path });
    }
  }),
});

interface PollForm {
  control: Control<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>;
  /** There is always one more to type in, until the poll is full. */
  shownOptions: number;
  submit: () => Promise<void>;
  isBusy: boolean;
}

export function usePollForm(chatId: string): PollForm {
  const { outbox } = useSession();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      question: '',
      options: Array<string>(MAX_POLL_OPTIONS).fill(''),
      multiple: false,
    },
  });
  const exit = useEditorExit(formState.isDirty);
  const started = dropRightWhile(useWatch({ control, name: 'options' }), option => option === '');

  const submit = handleSubmit(({ options, ...rest }) => {
    const card = { kind: 'poll' as const, ...rest, options: compact(options) };

    outbox.add(SEND, { chatId, content: { card } });
    exit();
  });

  return {
    control,
    shownOptions: Math.min(Math.max(started.length + 1, MIN_POLL_OPTIONS), MAX_POLL_OPTIONS),
    submit,
    isBusy: formState.isSubmitting || formState.isSubmitSuccessful,
  };
}
