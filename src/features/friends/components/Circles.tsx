import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipRow } from '@shared/components/Chip';

import { useCircle } from '../hooks/useCircle';
import { CIRCLES, type Circle } from '../store/relations';
import { CircleList } from './CircleList';

/** The people that the member knows, a list at a time. It opens on requests if any are waiting. */
export function Circles({ opensOn }: { opensOn?: Circle }): ReactNode {
  const { t } = useTranslation();
  const waiting = useCircle('received').data?.length ?? 0;
  const [circle, setCircle] = useState<Circle>(opensOn ?? (waiting > 0 ? 'received' : 'friend'));

  function labelOf(option: Circle): string {
    if (option === 'received' && waiting > 0)
      return t('friends.requestsWaiting', { count: waiting });

    return t(`friends.lists.${option}.label`);
  }

  return (
    <>
      <View className="px-4 pb-1">
        <ChipRow options={CIRCLES} selected={circle} labelOf={labelOf} onSelect={setCircle} />
      </View>
      <CircleList key={circle} circle={circle} />
    </>
  );
}
