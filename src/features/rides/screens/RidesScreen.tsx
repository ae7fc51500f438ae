import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlacePicker } from '@features/places';
import { EmptyState } from '@shared/components/EmptyState';
import { Header } from '@shared/components/Header';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';

import { Comparison } from '../components/Comparison';
import { TripCard, type End, type Ends } from '../components/TripCard';

export function RidesScreen(): ReactNode {
  const { t } = useTranslation();
  const [ends, setEnds] = useState<Ends>({});
  const [picking, setPicking] = useState<End | null>(null);
  const { pickup, drop } = ends;

  return (
    <Screen>
      <Header title={t('rides.title')} />

      <ScrollBody>
        <TripCard
          ends={ends}
          onChange={setPicking}
          onSwap={() => setEnds({ pickup: drop, drop: pickup })}
        />
        {pickup && drop ? (
          <Comparison trip={{ pickup, drop }} />
        ) : (
          <EmptyState icon="local-taxi" title={t('rides.empty')} hint={t('rides.emptyHint')} />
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
