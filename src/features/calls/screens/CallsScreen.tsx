import type { CallFilter } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipRow } from '@shared/components/Chip';
import { TabHeader } from '@shared/components/Header';
import { IconButton } from '@shared/components/IconButton';
import { Screen } from '@shared/components/Screen';
import { useAppNavigation } from '@shared/navigation/routes';

import { CallHistory } from '../components/CallHistory';
import { useMarkCallsSeen } from '../hooks/useCallHistory';

const FILTERS: CallFilter[] = ['all', 'missed'];

export function CallsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<CallFilter>('all');
  const pickFriend = (): void => navigation.navigate('NewCall');
  useMarkCallsSeen();

  return (
    <Screen>
      <TabHeader title={t('calls.title')}>
        <IconButton
          icon="add-call"
          variant="primary"
          label={t('calls.newCall')}
          onPress={pickFriend}
        />
      </TabHeader>
      <View className="px-4">
        <ChipRow
          options={FILTERS}
          selected={filter}
          labelOf={option => t(`calls.filters.${option}`)}
          onSelect={setFilter}
        />
      </View>

      <CallHistory key={filter} filter={filter} onNewCall={pickFriend} />
    </Screen>
  );
}
