import { isErrorCode } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

import { ApiError, codeOf } from '../services/apiError';

/** Words a thrown error, or the error code on a form's field, for a member to read. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();

  return error => {
    const code = isErrorCode(error) ? error : codeOf(error);
    const seconds = error instanceof ApiError && error.waitSeconds;

    return seconds && (code === 'rate_limited' || code === 'identifier_locked')
      ? t(`common.wait.${code}`, { minutes: Math.ceil(seconds / 60) })
      : t(`errors.${code}`);
  };
}
