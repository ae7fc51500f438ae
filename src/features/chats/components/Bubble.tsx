import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinkedText } from '@shared/components/LinkedText';
import { Text } from '@shared/components/Text';
import { useDates } from '@shared/i18n/useDates';

import type { Tick } from '../store/marks';
import { TickIcon } from './TickIcon';

interface Props {
  body: string;
  time: string;
  /** Only the member's own messages have one. */
  tick: Tick | null;
}

export function Bubble({ body, time, tick }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();

  return (
    <View className={clsx('px-4 py-[3px]', tick ? 'items-end' : 'items-start')}>
      <View
        className={clsx(
          'max-w-[85%] flex-row flex-wrap items-end gap-x-2 rounded-bubble px-3 py-2',
          tick ? 'rounded-br-tail bg-bubble' : 'rounded-bl-tail bg-raised',
        )}
      >
        <LinkedText>{body}</LinkedText>
        <View className="ml-auto flex-row items-center gap-1">
          <Text variant="caption" color="secondary">
            {tick === 'pending' ? t('chats.pending') : dates.time(time)}
          </Text>
          {tick && <TickIcon tick={tick} />}
        </View>
      </View>
    </View>
  );
}
