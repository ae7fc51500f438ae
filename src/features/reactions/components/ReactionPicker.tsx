import type { Message } from '@tapri/contract';
import { clsx } from 'clsx';
import { compact, union } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { responseOf, useRespond } from '@features/messages';
import { IconButton } from '@shared/components/IconButton';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useAppNavigation } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

const USUAL = ['👍', '❤️', '😂', '😮', '😢', '🙏', '😍', '🔥', '🎉', '💯', '☕', '👎'];

interface Props {
  message: Message;
  /** Closes the sheet that it is in, and then acts. */
  close: (then: () => void) => void;
}

/** Picking the current reaction again takes it back. */
export function ReactionPicker({ message, close }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const respond = useRespond(message);
  const current = responseOf(message, useSession().memberId).emoji;

  return (
    <View className="flex-row gap-2 pb-2 pr-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1.5 pl-4"
      >
        {union(compact([current]), USUAL).map(emoji => (
          <Choice
            key={emoji}
            emoji={emoji}
            isCurrent={emoji === current}
            onPress={() => close(() => respond({ emoji: emoji === current ? null : emoji }))}
          />
        ))}
      </ScrollView>
      <IconButton
        icon="add-reaction"
        variant="tonal"
        label={t('reactions.more')}
        onPress={() => close(() => navigation.navigate('PickReaction', { message }))}
      />
    </View>
  );
}

interface ChoiceProps {
  emoji: string;
  isCurrent: boolean;
  onPress: () => void;
}

function Choice({ emoji, isCurrent, onPress }: ChoiceProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={t(isCurrent ? 'reactions.takeBack' : 'reactions.reactWith', { emoji })}
      className={clsx(
        'min-h-11 min-w-11 items-center justify-center rounded-full border-2 bg-raised',
        isCurrent ? 'border-accent' : 'border-raised',
      )}
      onPress={onPress}
    >
      <Text variant="title">{emoji}</Text>
    </Touchable>
  );
}
