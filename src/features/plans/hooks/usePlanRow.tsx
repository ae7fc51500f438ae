import { Faces, useShowMessage } from '@features/answers';
import { useChatTitle } from '@features/messages';
import { ChaiGlass } from '@shared/components/ChaiGlass';
import { useSession } from '@shared/session/useSession';
import type { TodayRow } from '@shared/today/todayRow';

import { idsAnswering } from '../store/answers';
import { useComingPlans, useStartText, useWhoAnswered } from './usePlans';

/** The next plan that the member has not turned down. */
export function usePlanRow(): TodayRow | null {
  const { memberId } = useSession();
  const show = useShowMessage();
  const startText = useStartText();
  const plan = useComingPlans().find(each => !idsAnswering(each, 'out').includes(memberId));
  const chatTitle = useChatTitle(plan?.conversation_id);
  const whoAnswered = useWhoAnswered(plan);
  if (!plan) return null;

  return {
    id: 'plan',
    leading: <ChaiGlass size={40} />,
    title: plan.card.title,
    subtitle: `${startText(plan.card)} · ${chatTitle}`,
    onPress: () => show(plan),
    trailing: <Faces chatId={plan.conversation_id} profileIds={whoAnswered('in')} most={3} />,
  };
}
