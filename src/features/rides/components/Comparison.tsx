import type { RideRequest } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';
import { QueryView } from '@shared/components/QueryView';
import { useErrorText } from '@shared/i18n/useErrorText';
import { codeOf } from '@shared/services/apiError';

import { useQuotes } from '../hooks/useQuotes';
import { QuoteList, type VehicleFilter } from './QuoteList';

/** Refusals of the trip itself, for which Retry would be no help. */
const TRIP_REFUSALS = ['same_place', 'outside_india', 'trip_too_long'];

export function Comparison({ trip }: { trip: RideRequest }): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const query = useQuotes(trip);
  const [filter, setFilter] = useState<VehicleFilter>('all');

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
      {comparison => <QuoteList comparison={comparison} filter={filter} onFilter={setFilter} />}
    </QueryView>
  );
}
