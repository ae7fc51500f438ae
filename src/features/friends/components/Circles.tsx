import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipRow } from '@shared/components/Chip';

import { useCircle } from '../hooks/useCircle';
import type { Circle } from '../store/relations';
import { CircleList } from './CircleList';
import { Suggestions } from './Suggestions';

type Tab = Circle | 'suggested';

const TABS: Tab[] = ['friend', 'received', 'suggested', 'sent', 'blocked'];

/** The people that the member knows, a list at a time. It opens on requests if any are waiting. */
export function Circles({ opensOn }: { opensOn?: Circle }): ReactNode {
  const { t } = useTranslation();
  const waiting = useCircle('received').data?.length ?? 0;
  const [circle, setCircle] = useState<Tab>(opensOn ?? (waiting > 0 ? 'received' : 'friend'));

  function labelOf(option: Tab): string {
    if (option === 'received' && waiting > 0)
      return t('friends.requestsWaiting', { count: waiting });

    return t(`friends.lists.${option}.label`);
  }

  return (
    <>
      <View className="px-4 pb-1">
        <ChipRow options={TABS} selected={circle} labelOf={labelOf} onSelect={setCircle} />
      </View>
      {circle === 'suggested' ? <Suggestions /> : <CircleList key={circle} circle={circle} />}
    </>
  );
}
