import { isErrorCode } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

import { codeOf } from '../services/apiError';

/** Words a thrown error, or the error code on a form's field, for a member to read. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();

  return error => t(`errors.${isErrorCode(error) ? error : codeOf(error)}`);
}
