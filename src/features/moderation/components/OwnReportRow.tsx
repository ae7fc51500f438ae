import type { OwnReport } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@shared/components/IconBadge';
import { ListRow } from '@shared/components/ListRow';
import { useDates } from '@shared/i18n/useDates';

import { useReasonText } from '../hooks/useReasonText';

const BADGES = {
  open: { icon: 'schedule', color: 'accent' },
  hidden: { icon: 'check', color: 'success' },
  actioned: { icon: 'check', color: 'success' },
  dismissed: { icon: 'remove', color: 'secondary' },
} as const;

export function OwnReportRow({ report }: { report: OwnReport }): ReactNode {
  const { t } = useTranslation();
  const reasonText = useReasonText();
  const dates = useDates();

  return (
    <ListRow
      title={`${t(`moderation.targets.${report.target_type}`)} · ${reasonText(report.reason)}`}
      titleLines={2}
      subtitle={`${dates.timeOrDay(report.created_at)} · ${t(`moderation.outcomes.${report.status}`)}`}
      leading={<IconBadge {...BADGES[report.status]} size={36} />}
    />
  );
}
