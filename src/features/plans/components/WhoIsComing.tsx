import { PLAN_ANSWERS, type Message } from '@tapri/contract';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Faces, useAnswersSheet } from '@features/answers';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';

import { useWhoAnswered } from '../hooks/usePlans';

interface Props {
  message: Message;
  title: string;
  /** Missing while the plan is on. */
  ending?: 'over' | 'calledOff';
  onLongPress?: () => void;
}

export function WhoIsComing({ message, title, ending, onLongPress }: Props): ReactNode {
  const { t } = useTranslation();
  const showAnswers = useAnswersSheet();
  const whoAnswered = useWhoAnswered(message);
  const comingIds = whoAnswered('in');
  const maybes = whoAnswered('maybe').length;
  const counts = compact([
    t('cards.plan.coming', { count: comingIds.length }),
    maybes > 0 && t('cards.plan.maybes', { number: maybes }),
  ]);

  function open(): void {
    const closing = ending ? undefined : t('cards.plan.closing', { returnObjects: true });
    const groups = PLAN_ANSWERS.map(answer => ({
      label: t(`cards.plan.groups.${answer}`),
      profileIds: whoAnswered(answer),
    }));

    showAnswers(message, { title, groups, closing });
  }

  return (
    <Touchable
      onPress={open}
      onLongPress={onLongPress}
      className="-my-1 min-h-11 flex-row items-center gap-2"
    >
      <Faces chatId={message.conversation_id} profileIds={comingIds} />
      <Text variant="detail" color="secondary" className="flex-1">
        {ending ? t(`cards.plan.${ending}`) : counts.join(' · ')}
      </Text>
    </Touchable>
  );
}
