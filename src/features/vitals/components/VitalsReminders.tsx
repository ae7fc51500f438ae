import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { createReminders } from '@features/notifications';
import { useToday } from '@shared/hooks/useToday';
import { useOwnProfile, useSession } from '@shared/session/useSession';

import { useHealth } from '../hooks/useHealth';
import { useIsCheckInDue } from '../hooks/useIsCheckInDue';
import { useVitalsChoices, type VitalsChoices } from '../hooks/useVitalsChoices';
import type { HealthState } from '../store/healthState';
import { checkInReminders, periodReminders } from '../store/reminders';

/** Keeps the phone's own reminders in step with the member's choices. It sits beside the navigator. */
export function VitalsReminders(): ReactNode {
  const [choices] = useVitalsChoices();

  return choices && <Schedule {...choices} />;
}

function Schedule({ reminderHour, remindsOfPeriod }: VitalsChoices): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { cycle_tracking } = useOwnProfile();
  const today = useToday();
  const isDueToday = useIsCheckInDue(reminderHour !== null);

  const timesFor = useShallow((health: HealthState) => [
    ...(reminderHour === null ? [] : checkInReminders(today, reminderHour, isDueToday)),
    ...(remindsOfPeriod && cycle_tracking ? periodReminders(health) : []),
  ]);
  const times = timesFor(useHealth());

  useEffect(() => {
    // They all read the same, so that someone who sees one learns nothing.
    const notice = {
      id: 'reminder',
      title: t('vitals.reminders.title'),
      body: t('vitals.reminders.body'),
    };

    session.engineOf(createReminders).set(
      'vitals_reminder',
      times.map(at => ({ ...notice, key: String(at), at })),
    );
  }, [session, times, t]);

  return null;
}
