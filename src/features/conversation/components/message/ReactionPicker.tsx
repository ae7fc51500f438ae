import { REACTIONS, type Reaction } from '@tapri/contract';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';

interface Props {
  current: string | null;
  /** Picking the current one again takes it back, and gives null. */
  onPick: (emoji: Reaction | null) => void;
}

export function ReactionPicker({ current, onPick }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-1.5 px-4 pb-2"
    >
      {REACTIONS.map(emoji => {
        const isCurrent = emoji === current;

        return (
          <Touchable
            key={emoji}
            aria-label={t(
              isCurrent ? 'conversation.reactions.takeBack' : 'conversation.reactions.reactWith',
              {
                emoji,
              },
            )}
            className={clsx(
              'min-h-11 min-w-11 items-center justify-center rounded-full border-2 bg-raised',
              isCurrent ? 'border-accent' : 'border-raised',
            )}
            onPress={() => onPick(isCurrent ? null : emoji)}
          >
            <Text variant="title">{emoji}</Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
