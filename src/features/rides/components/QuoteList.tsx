import { VEHICLES, type RideComparison } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@shared/components/Chip';
import { Section } from '@shared/components/Section';

import { shownQuotes, type VehicleFilter } from '../fares';
import { BasisNote } from './BasisNote';
import { QuoteCard } from './QuoteCard';

interface Props {
  comparison: RideComparison;
  filter: VehicleFilter;
  onFilter: (filter: VehicleFilter) => void;
}

export function QuoteList({ comparison, filter, onFilter }: Props): ReactNode {
  const { t } = useTranslation();
  const { items, distance_km } = comparison;

  const offered = VEHICLES.filter(vehicle => items.some(quote => quote.vehicle === vehicle));
  const chosen = offered.find(vehicle => vehicle === filter);
  const quotes = shownQuotes(items, filter);
  const [cheapest] = quotes;

  return (
    <>
      <ChipRow<VehicleFilter>
        options={['all', ...offered]}
        selected={chosen ?? 'all'}
        labelOf={option => t(`rides.vehicles.${option}`)}
        onSelect={onFilter}
      />

      <Section title={t('rides.distance', { km: distance_km })}>
        {quotes.map(quote => (
          <QuoteCard
            key={`${quote.provider} ${quote.product}`}
            quote={quote}
            isLowest={quote.fare_min === cheapest?.fare_min && quote.fare_max === cheapest.fare_max}
          />
        ))}
      </Section>

      <BasisNote quotes={quotes} />
    </>
  );
}
