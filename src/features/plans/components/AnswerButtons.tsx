import { PLAN_ANSWERS, type Message } from '@tapri/contract';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRespond } from '@features/messages';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useSession } from '@shared/session/useSession';

import { idsAnswering } from '../store/answers';

interface Props {
  message: Message;
  onLongPress?: () => void;
}

export function AnswerButtons({ message, onLongPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { memberId, device } = useSession();
  const respond = useRespond(message);

  function choose(index: number): void {
    device.haptics.tick();
    respond({ choices: [index] });
  }

  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-1.5">
      {PLAN_ANSWERS.map((answer, index) => {
        const isChosen = idsAnswering(message, answer).includes(memberId);

        return (
          <Touchable
            key={answer}
            role="radio"
            aria-checked={isChosen}
            onPress={() => choose(index)}
            onLongPress={onLongPress}
            className={clsx(
              'min-h-11 grow justify-center rounded-full px-2',
              isChosen ? 'bg-accent' : 'bg-ground/40',
            )}
          >
            <Text variant="label" color={isChosen ? 'on-accent' : 'text'} className="text-center">
              {t(`cards.plan.answers.${answer}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
