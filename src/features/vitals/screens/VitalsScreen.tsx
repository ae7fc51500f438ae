import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '@shared/components/Header';
import { Icon } from '@shared/components/Icon';
import { IconButton } from '@shared/components/IconButton';
import { Note } from '@shared/components/Note';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Text } from '@shared/components/Text';
import { useToday } from '@shared/hooks/useToday';
import type { ScreenProps } from '@shared/navigation/routes';
import { useOwnProfile } from '@shared/session/useSession';

import { Charts } from '../components/charts/Charts';
import { CheckInCard } from '../components/check-in/CheckInCard';
import { MissedDayButton } from '../components/check-in/MissedDayButton';
import { CycleCard } from '../components/cycle/CycleCard';
import { useFreshHealth } from '../hooks/useHealth';

export function VitalsScreen({ navigation }: ScreenProps<'Vitals'>): ReactNode {
  const { t } = useTranslation();
  const { cycle_tracking } = useOwnProfile();
  const query = useFreshHealth();
  const today = useToday();

  return (
    <Screen>
      <Header title={t('vitals.title')}>
        <View className="flex-row items-center gap-1.5 rounded-full bg-raised px-3 py-1">
          <Icon name="lock" size={14} color="secondary" />
          <Text variant="detail" color="secondary" maxFontSizeMultiplier={1.3}>
            {t('vitals.onlyYou')}
          </Text>
        </View>
        <IconButton
          icon="settings"
          label={t('vitals.settings.title')}
          onPress={() => navigation.navigate('VitalsSettings')}
        />
      </Header>

      <ScrollBody>
        <CheckInCard day={today} title={t('vitals.checkIn.today')} />

        <QueryView query={query} skeleton="cards">
          {health => (
            <>
              {health.hasDroppedUnsent && <Note>{t('vitals.checkIn.dropped')}</Note>}
              <MissedDayButton health={health} today={today} />
              {cycle_tracking && <CycleCard logs={health.cycleLogs} today={today} />}
              <Charts health={health} today={today} />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
