import { PLAN_ANSWERS, type Message, type PlanAnswer } from '@tapri/contract';

import { idsChoosing } from '@features/answers';
import { responseOf } from '@features/messages';

/** Whoever makes a plan is in until they say otherwise. */
export function idsAnswering(message: Message, answer: PlanAnswer): string[] {
  const ids = idsChoosing(message, PLAN_ANSWERS.indexOf(answer));
  const isAuthorSilent = !responseOf(message, message.sender_id).choices;

  return answer === 'in' && isAuthorSilent ? [message.sender_id, ...ids] : ids;
}
