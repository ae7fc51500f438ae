import {
  isDeletedProfile,
  isPlanOver,
  type Message,
  type Plan,
  type PlanAnswer,
} from '@tapri/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { intersection } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useOpenCards, type WithCard } from '@features/answers';
import { useChatState } from '@features/messages';
import { useNow } from '@shared/hooks/useNow';
import { useDates } from '@shared/i18n/useDates';

import { idsAnswering } from '../store/answers';

/** In all of the member's chats, the soonest first. */
export function useComingPlans(): WithCard<'plan'>[] {
  const now = useNow();

  return useOpenCards('plan').filter(({ card }) => !isPlanOver(card, now));
}

/** Returns the function that lists who gave an answer, of those who are still in the chat. */
export function useWhoAnswered(plan: Message | undefined): (answer: PlanAnswer) => string[] {
  const hereIds = useChatState(({ chats }) =>
    (chats[plan?.conversation_id ?? '']?.members ?? [])
      .filter(({ profile }) => !isDeletedProfile(profile))
      .map(member => member.profile_id),
  );

  return answer => (plan ? intersection(idsAnswering(plan, answer), hereIds) : []);
}

/** Returns the function that words a plan's start: "5:25 pm", or "Saturday, 6:40 am". */
export function useStartText(): (plan: Plan) => string {
  const { t } = useTranslation();
  const dates = useDates();

  return ({ starts_at }) => {
    const daysAway = differenceInCalendarDays(starts_at, new Date());
    const time = dates.time(starts_at);
    if (daysAway === 0) return time;
    if (daysAway === 1) return t('cards.plan.dayAndTime', { day: t('cards.plan.tomorrow'), time });

    const day = daysAway > 0 && daysAway < 7 ? format(starts_at, 'EEEE') : dates.date(starts_at);
    return t('cards.plan.dayAndTime', { day, time });
  };
}
