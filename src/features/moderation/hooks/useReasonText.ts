import { findKey } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { moderationEn } from '../locales/en';

/** One of our own reasons travels in English and is translated. Any other shows as it was typed. */
export function useReasonText(): (reason: string) => string {
  const { t } = useTranslation();

  return reason => {
    const known = findKey(moderationEn.reasons, english => english === reason);

    return known ? t(`moderation.reasons.${known}`) : reason;
  };
}
