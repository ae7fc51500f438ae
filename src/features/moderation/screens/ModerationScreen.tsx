import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipRow } from '@shared/components/Chip';
import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';

import { Cases, Decisions } from '../components/QueueLists';
import { useQueueSize } from '../hooks/useQueue';

const LISTS = ['cases', 'appeals', 'decisions'] as const;

export function ModerationScreen(): ReactNode {
  const { t } = useTranslation();
  const [list, setList] = useState<(typeof LISTS)[number]>('cases');
  const waiting = { ...useQueueSize(), decisions: 0 };

  return (
    <Screen>
      <Header title={t('moderation.queue')} />

      <View className="px-4 pb-2">
        <ChipRow
          options={LISTS}
          selected={list}
          labelOf={name =>
            compact([t(`moderation.lists.${name}.title`), waiting[name]]).join(' · ')
          }
          onSelect={setList}
        />
      </View>
      {list === 'cases' ? <Cases /> : <Decisions key={list} list={list} />}
    </Screen>
  );
}
