import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';
import { QueryView } from '@shared/components/QueryView';
import { useErrorText } from '@shared/i18n/useErrorText';
import { codeOf } from '@shared/services/apiError';

import type { VehicleFilter } from '../fares';
import { useQuotes } from '../hooks/useQuotes';
import { coordinatesOf, type Trip } from '../trip';
import { QuoteAge } from './QuoteAge';
import { QuoteList } from './QuoteList';

/** Refusals of the trip itself, for which Retry would be no help. */
const TRIP_REFUSALS = ['same_place', 'outside_india', 'trip_too_long'];

interface Props {
  trip: Trip;
  filter: VehicleFilter;
  onFilter: (filter: VehicleFilter) => void;
}

export function Comparison({ trip, filter, onFilter }: Props): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const query = useQuotes(trip);

  if (TRIP_REFUSALS.includes(codeOf(query.error))) {
    return (
      <EmptyState
        icon="wrong-location"
        title={t('rides.changeTrip')}
        hint={errorText(query.error)}
      />
    );
  }

  return (
    <QueryView query={query} skeleton="cards">
      {comparison => (
        <>
          <QuoteAge query={query} />
          <QuoteList
            key={[trip.pickup, trip.drop].map(coordinatesOf).join()}
            comparison={comparison}
            drop={trip.drop}
            filter={filter}
            onFilter={onFilter}
          />
        </>
      )}
    </QueryView>
  );
}
