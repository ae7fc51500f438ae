import { VEHICLES, type RideComparison } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickedPlace } from '@features/places';
import { ChipRow } from '@shared/components/Chip';
import { Note } from '@shared/components/Note';
import { Section } from '@shared/components/Section';

import { isSurelyLowest, shownQuotes, type VehicleFilter } from '../fares';
import { BasisNote } from './BasisNote';
import { MeterFares } from './MeterFares';
import { Quote } from './Quote';

interface Props {
  comparison: RideComparison;
  drop: PickedPlace;
  filter: VehicleFilter;
  onFilter: (filter: VehicleFilter) => void;
}

export function QuoteList({ comparison, drop, filter, onFilter }: Props): ReactNode {
  const { t } = useTranslation();
  const { items, distance_km, city, crosses_sea } = comparison;

  const offered = VEHICLES.filter(vehicle => items.some(quote => quote.vehicle === vehicle));
  const chosen = offered.find(vehicle => vehicle === filter);
  const quotes = shownQuotes(items, filter);

  return (
    <>
      <ChipRow<VehicleFilter>
        options={['all', ...offered]}
        selected={chosen ?? 'all'}
        labelOf={option => t(`rides.vehicles.${option}`)}
        onSelect={onFilter}
      />

      {crosses_sea ? <Note>{t('rides.crossesSea')}</Note> : <MeterFares quotes={quotes} />}

      <Section title={t('rides.distance', { km: distance_km })}>
        {quotes.map(quote => (
          <Quote
            key={`${quote.provider} ${quote.product}`}
            quote={quote}
            drop={drop}
            city={crosses_sea ? undefined : city}
            isLowest={isSurelyLowest(quote, quotes)}
          />
        ))}
      </Section>

      <BasisNote quotes={quotes} />
    </>
  );
}
