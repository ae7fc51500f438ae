import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { useToast } from '../components/Toast';
import { ApiError } from '../services/apiError';

/** Puts the server's field errors on a form's fields, and anything else in a toast. */
export function useSubmitFailure<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): (error: unknown) => void {
  const toast = useToast();

  return error => {
    const fields = error instanceof ApiError ? error.fields : {};
    const onForm = Object.entries(fields).filter(([field]) => field in form.getValues());

    for (const [field, code] of onForm) form.setError(field as Path<Values>, { message: code });
    if (onForm.length === 0) toast.showError(error);
  };
}
