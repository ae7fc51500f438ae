import type { Decision } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

import { useDates } from '@shared/i18n/useDates';

/** Such as "Warning" or "Suspended until 14 January, 6:42 pm". */
export function useDecisionTitle({ kind, ends_at }: Pick<Decision, 'kind' | 'ends_at'>): string {
  const { t } = useTranslation();
  const dates = useDates();
  const end = ends_at ? `${dates.date(ends_at)}, ${dates.time(ends_at)}` : '';

  return t(`moderation.decided.${kind}`, { end });
}
