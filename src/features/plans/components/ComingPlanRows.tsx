import type { ReactNode } from 'react';

import { OpenCardRow } from '@features/answers';

import { useComingPlans, useStartText } from '../hooks/usePlans';

export function ComingPlanRows({ chatId }: { chatId: string }): ReactNode {
  const startText = useStartText();

  return useComingPlans()
    .filter(plan => plan.conversation_id === chatId)
    .map(plan => <OpenCardRow key={plan.id} message={plan} subtitle={startText(plan.card)} />);
}
