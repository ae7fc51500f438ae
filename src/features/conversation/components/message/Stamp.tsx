import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TickIcon, type Tick } from '@features/messages';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { useDates } from '@shared/i18n/useDates';

interface Props {
  time: string;
  /** Only the member's own messages have one. */
  tick: Tick | null;
  isEdited?: boolean;
  isStarred?: boolean;
}

/** The small print in a bubble's corner. */
export function Stamp({ time, tick, isEdited, isStarred }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const when = tick === 'pending' ? t('conversation.pending') : dates.time(time);

  return (
    <View className="ml-auto flex-row items-center gap-1">
      {isStarred && <Icon name="star" size={14} color="accent" label={t('conversation.starred')} />}
      <Text variant="caption" color="secondary">
        {isEdited ? t('conversation.editedAt', { when }) : when}
      </Text>
      {tick && <TickIcon tick={tick} />}
    </View>
  );
}
