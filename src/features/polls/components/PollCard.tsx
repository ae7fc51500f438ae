import type { Poll } from '@tapri/contract';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { idsChoosing, useAnswersSheet, useIsClosed } from '@features/answers';
import { responseOf, useRespond } from '@features/messages';
import type { CardProps } from '@shared/cards/cardKind';
import { BubbleFrame } from '@shared/components/BubbleCard';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useSession } from '@shared/session/useSession';

import { useTurnout } from '../hooks/useTurnout';
import { PollOption } from './PollOption';

export function PollCard({ chatId, card: poll, message, onLongPress }: CardProps<Poll>): ReactNode {
  const { t } = useTranslation();
  const { memberId, device } = useSession();
  const respond = useRespond(message);
  const showAnswers = useAnswersSheet();
  const isClosed = useIsClosed(message);
  const turnout = useTurnout(chatId, message);
  const { choices = [] } = responseOf(message ?? {}, memberId);
  const groups = poll.options.map((label, index) => ({
    label,
    profileIds: idsChoosing(message, index),
  }));

  function vote(index: number): void {
    const kept = poll.multiple ? choices : choices.filter(choice => choice === index);

    device.haptics.tick();
    respond({ choices: xor(kept, [index]) });
  }

  function showVoters(): void {
    const closing = isClosed ? undefined : t('cards.poll.closing', { returnObjects: true });

    if (message) showAnswers(message, { title: poll.question, groups, closing });
  }

  return (
    <BubbleFrame>
      <View accessible>
        <Text variant="strong">{poll.question}</Text>
        {poll.multiple && !isClosed && (
          <Text variant="caption" color="secondary">
            {t('cards.poll.pickAny')}
          </Text>
        )}
      </View>
      <View role={poll.multiple ? 'group' : 'radiogroup'} className="gap-1.5">
        {groups.map(({ label, profileIds }, index) => (
          <PollOption
            key={label}
            role={poll.multiple ? 'checkbox' : 'radio'}
            label={label}
            votes={profileIds.length}
            voters={turnout.voted}
            isChosen={choices.includes(index)}
            disabled={isClosed || !message}
            onPress={() => vote(index)}
            onLongPress={onLongPress}
          />
        ))}
      </View>
      <Touchable
        disabled={!message}
        onPress={showVoters}
        onLongPress={onLongPress}
        className="-mb-2 -mt-2 min-h-11 flex-row items-center self-start"
      >
        <Text variant="caption" color="secondary">
          {t(isClosed ? 'cards.poll.closedTurnout' : 'cards.poll.turnout', turnout)}
        </Text>
        <Icon name="chevron-right" size={16} color="secondary" />
      </Touchable>
    </BubbleFrame>
  );
}
