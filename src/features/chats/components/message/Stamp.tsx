import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { useDates } from '@shared/i18n/useDates';

import type { Tick } from '../../store/marks';
import { TickIcon } from './TickIcon';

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
  const when = tick === 'pending' ? t('chats.pending') : dates.time(time);

  return (
    <View className="ml-auto flex-row items-center gap-1">
      {isStarred && <Icon name="star" size={14} color="accent" label={t('chats.starred')} />}
      <Text variant="caption" color="secondary">
        {isEdited ? t('chats.editedAt', { when }) : when}
      </Text>
      {tick && <TickIcon tick={tick} />}
    </View>
  );
}
