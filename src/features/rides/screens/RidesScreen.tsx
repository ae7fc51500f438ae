import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlacePicker } from '@features/places';
import { EmptyState } from '@shared/components/EmptyState';
import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import type { ScreenProps } from '@shared/navigation/routes';

import { Comparison } from '../components/Comparison';
import { SendRideButton } from '../components/SendRideButton';
import { TripCard, type End } from '../components/TripCard';
import type { VehicleFilter } from '../fares';
import { useEnds } from '../hooks/useEnds';

export function RidesScreen({ route }: ScreenProps<'Rides'>): ReactNode {
  const { t } = useTranslation();
  const { ends, setEnds, isLocating } = useEnds(route.params?.drop);
  const [filter, setFilter] = useState<VehicleFilter>('all');
  const [picking, setPicking] = useState<End | null>(null);
  const { pickup, drop } = ends;
  const trip = pickup && drop && { pickup, drop };

  return (
    <Screen>
      <Header title={t('rides.title')}>
        {trip && <SendRideButton trip={trip} filter={filter} />}
      </Header>

      <ScrollBody>
        <TripCard
          ends={ends}
          onChange={setPicking}
          onSwap={() => setEnds({ pickup: drop, drop: pickup })}
        />
        {trip ? (
          <Comparison trip={trip} filter={filter} onFilter={setFilter} />
        ) : (
          <EmptyState
            icon="local-taxi"
            title={t(isLocating ? 'places.locating' : 'rides.empty')}
            hint={t('rides.emptyHint')}
          />
        )}
      </ScrollBody>

      {picking && (
        <PlacePicker
          title={t(`rides.ends.${picking}`)}
          near={ends[picking] ?? pickup ?? drop}
          onPick={place => setEnds({ ...ends, [picking]: place })}
          onClose={() => setPicking(null)}
        />
      )}
    </Screen>
  );
}
