import { useTranslation } from 'react-i18next';

const REASONS = ['spam', 'harassment', 'hate', 'sexual', 'scam', 'selfHarm', 'other'] as const;

/** Each reason's label, by the English that a report carries, so that like reports add up. */
export function useReasons(): Map<string, string> {
  const { t } = useTranslation();

  return new Map(
    REASONS.map(reason => [
      t(`moderation.reasons.${reason}`, { lng: 'en' }),
      t(`moderation.reasons.${reason}`),
    ]),
  );
}
