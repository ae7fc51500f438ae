import { compact, isEqual } from 'es-toolkit';

import { createAnswerEngine, type WithCard } from '@features/answers';
import { createReminders, type Reminder } from '@features/notifications';
import type { Engine, Session } from '@shared/session/session';

import { idsAnswering } from '../store/answers';

const MINUTE_MS = 60_000;
const SHORT_NOTICE_MS = 60 * MINUTE_MS;
const LEAD_MINUTES = { first: 30, last: 2 };

/** Has the phone remind the member of each plan that they are in for. */
export function createPlanReminders(session: Session): Engine {
  const { memberId, t } = session;
  let scheduled: Reminder[] | undefined;

  function reminderOf({ id, conversation_id, card }: WithCard<'plan'>, minutes: number): Reminder {
    return {
      key: `${id}:${minutes}`,
      id: conversation_id,
      title: card.title,
      body: compact([t('cards.plan.startsIn', { minutes }), card.place?.name]).join(' · '),
      at: Date.parse(card.starts_at) - minutes * MINUTE_MS,
    };
  }

  function remindersOf(plan: WithCard<'plan'>): Reminder[] {
    const isShortNotice =
      Date.parse(plan.card.starts_at) - Date.parse(plan.sent_at) < SHORT_NOTICE_MS;
    const leads = isShortNotice ? [LEAD_MINUTES.last] : [LEAD_MINUTES.first, LEAD_MINUTES.last];

    return leads.map(minutes => reminderOf(plan, minutes));
  }

  function schedule(plans: WithCard<'plan'>[]): void {
    const wanted = plans
      .filter(plan => idsAnswering(plan, 'in').includes(memberId))
      .flatMap(remindersOf);
    if (isEqual(wanted, scheduled)) return;

    scheduled = wanted;
    session.engineOf(createReminders).set('plan_reminder', wanted);
  }

  return { start: () => session.engineOf(createAnswerEngine).follow('plan', schedule) };
}
