import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WeatherCard } from '@features/weather';
import { Avatar } from '@shared/components/Avatar';
import { TabHeader } from '@shared/components/Header';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Touchable } from '@shared/components/Touchable';
import { useToday } from '@shared/hooks/useToday';
import { useDates } from '@shared/i18n/useDates';
import { useAppNavigation } from '@shared/navigation/routes';
import { useOwnProfile } from '@shared/session/useSession';
import { fromDay } from '@shared/utils/days';
import { firstNameOf } from '@shared/utils/names';

import { TileGrid } from '../components/TileGrid';
import { useTiles } from '../hooks/useTiles';

/** `children` is Today, which `core` puts together from the other features. */
export function HomeScreen({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dates = useDates();
  const profile = useOwnProfile();
  const query = useTiles();
  const today = useToday();
  const hasWeather = query.data?.some(tile => tile.route === 'Weather');

  return (
    <Screen>
      <TabHeader
        kicker={dates.weekdayAndDate(fromDay(today))}
        title={t('home.greeting', { name: firstNameOf(profile.display_name) })}
      >
        <Touchable
          aria-label={t('settings.title')}
          className="p-0.5"
          onPress={() => navigation.navigate('Settings')}
        >
          <Avatar of={profile} size="small" />
        </Touchable>
      </TabHeader>

      <ScrollBody>
        {hasWeather && <WeatherCard />}
        {children}
        <QueryView query={query} skeleton="cards">
          {tiles => <TileGrid tiles={tiles} />}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
