import { ACTIVITY_KINDS, type PushOf } from '@tapri/contract';
import type { TFunction } from 'i18next';

import type { Notice, NoticeSubject } from '@shared/device/notifications';

export const ACTIVITY_SUBJECT: NoticeSubject = { kind: 'activity', id: 'all' };

/** One notification for all that is unseen, mentions first. Null when nothing is. */
export function activityNotice({ groups }: PushOf<'activity'>, t: TFunction): Notice | null {
  const lines = ACTIVITY_KINDS.flatMap(kind =>
    groups
      .filter(group => group.kind === kind)
      .map(({ name, others }) =>
        t(`activity.notice.${kind}`, { people: t('activity.people', { name, count: others }) }),
      ),
  );
  if (lines.length === 0) return null;

  return { ...ACTIVITY_SUBJECT, title: t('activity.title'), body: lines.join(' · ') };
}
