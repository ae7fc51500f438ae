import { rideCardSchema, type RideRequest } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@shared/components/IconButton';
import { useAppNavigation } from '@shared/navigation/routes';

import { shownQuotes, type VehicleFilter } from '../fares';
import { useQuotes } from '../hooks/useQuotes';

interface Props {
  trip: RideRequest;
  filter: VehicleFilter;
}

/** Sends the cheapest quote on screen to a chat. */
export function SendRideButton({ trip, filter }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [cheapest] = shownQuotes(useQuotes(trip).data?.items ?? [], filter);

  function share(): void {
    // Parsing drops the rest of the quote, whose link holds the pickup.
    const card = rideCardSchema.parse({ ...cheapest, kind: 'ride', drop: trip.drop });

    navigation.navigate('Share', { card });
  }

  return cheapest && <IconButton icon="send" label={t('rides.card.send')} onPress={share} />;
}
