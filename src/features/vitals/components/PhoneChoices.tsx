import { set } from 'date-fns/set';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccessCard } from '@features/notifications';
import { Chip } from '@shared/components/Chip';
import { RowGroup } from '@shared/components/RowGroup';
import { Section } from '@shared/components/Section';
import { SwitchRow } from '@shared/components/SwitchRow';
import { useToast } from '@shared/components/Toast';
import { useDates } from '@shared/i18n/useDates';
import { useOwnProfile, useSession } from '@shared/session/useSession';

import { createVitalsLock } from '../engine/vitalsLock';
import { useVitalsChoices } from '../hooks/useVitalsChoices';

const REMINDER_HOURS = [8, 13, 18, 21] as const;

export function PhoneChoices(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const dates = useDates();
  const toast = useToast();
  const { cycle_tracking } = useOwnProfile();
  const [choices, choose] = useVitalsChoices();
  if (!choices) return null;

  const { hasLock, asksOnHome, reminderHour, remindsOfPeriod } = choices;

  /** The lock goes on only once the member has opened it, so it cannot shut them out. */
  async function setLock(isOn: boolean): Promise<void> {
    if (!isOn) return choose({ hasLock: false });
    if (!(await session.device.screenLock.isSet())) return toast.show(t('vitals.lock.notSet'));

    if (await session.engineOf(createVitalsLock).open()) choose({ hasLock: true });
  }

  return (
    <Section title={t('vitals.settings.thisPhone')}>
      <RowGroup>
        <SwitchRow
          title={t('vitals.lock.title')}
          hint={t('vitals.lock.hint')}
          isOn={hasLock}
          onChange={isOn => void setLock(isOn)}
        />
        <SwitchRow
          title={t('vitals.home.choice')}
          hint={t('vitals.home.choiceHint')}
          isOn={asksOnHome}
          onChange={isOn => choose({ asksOnHome: isOn })}
        />
        <SwitchRow
          title={t('vitals.reminders.daily')}
          hint={t('vitals.reminders.dailyHint')}
          isOn={reminderHour !== null}
          onChange={isOn => choose({ reminderHour: isOn ? REMINDER_HOURS[0] : null })}
        />
        {reminderHour !== null && (
          <View role="radiogroup" className="flex-row flex-wrap gap-x-2 px-4 pb-2">
            {REMINDER_HOURS.map(hours => (
              <Chip
                key={hours}
                label={dates.time(set(new Date(), { hours, minutes: 0 }))}
                isSelected={hours === reminderHour}
                onPress={() => choose({ reminderHour: hours })}
              />
            ))}
          </View>
        )}
        {cycle_tracking && (
          <SwitchRow
            title={t('vitals.reminders.period')}
            hint={t('vitals.reminders.periodHint')}
            isOn={remindsOfPeriod}
            onChange={isOn => choose({ remindsOfPeriod: isOn })}
          />
        )}
      </RowGroup>
      {(reminderHour !== null || remindsOfPeriod) && <AccessCard />}
    </Section>
  );
}
