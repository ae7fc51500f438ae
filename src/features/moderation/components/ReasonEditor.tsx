import { zodResolver } from '@hookform/resolvers/zod';
import { reviewSchema } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@shared/components/Button';
import { Footer } from '@shared/components/Footer';
import { FormField } from '@shared/components/FormField';
import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { useEditorExit } from '@shared/hooks/useDiscardGuard';
import { useSubmitFailure } from '@shared/hooks/useSubmitFailure';

interface Props {
  title: string;
  label: string;
  hint: string;
  submitLabel: string;
  onSubmit: (reason: string) => Promise<unknown>;
  /** Further choices, below the reason. */
  children?: ReactNode;
}

/** A screen that asks why, and closes once the answer has been sent. */
export function ReasonEditor({
  title,
  label,
  hint,
  submitLabel,
  onSubmit,
  children,
}: Props): ReactNode {
  const form = useForm({ resolver: zodResolver(reviewSchema), defaultValues: { reason: '' } });
  const showFailure = useSubmitFailure(form);
  const close = useEditorExit(form.formState.isDirty);
  const submit = form.handleSubmit(({ reason }) => onSubmit(reason).then(close));

  return (
    <Screen>
      <Header title={title} />

      <ScrollBody>
        <FormField
          control={form.control}
          name="reason"
          label={label}
          hint={hint}
          multiline
          textAlignVertical="top"
          className="min-h-24"
        />
        {children}
      </ScrollBody>

      <Footer>
        <Button
          size="large"
          label={submitLabel}
          isBusy={form.formState.isSubmitting}
          onPress={() => void submit().catch(showFailure)}
        />
      </Footer>
    </Screen>
  );
}
