import { rideCardSchema } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@shared/components/Dialogs';
import { IconButton } from '@shared/components/IconButton';
import { useAppNavigation } from '@shared/navigation/routes';

import { shownQuotes, type VehicleFilter } from '../fares';
import { useQuotes } from '../hooks/useQuotes';
import type { Trip } from '../trip';
import { DropPreview } from './DropPreview';

interface Props {
  trip: Trip;
  filter: VehicleFilter;
}

/** Sends the cheapest quote on screen to a chat. */
export function SendRideButton({ trip, filter }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const [cheapest] = shownQuotes(useQuotes(trip).data?.items ?? [], filter);

  function share(): void {
    // Parsing drops the rest of the quote, whose link holds the pickup.
    const card = rideCardSchema.parse({ ...cheapest, kind: 'ride', drop: trip.drop });

    navigation.navigate('Share', { card });
  }

  // "Near Koramangala" sounds vague, and may be the member's own front door.
  function showPointFirst(): void {
    dialogs.showMenu({
      title: t('rides.card.confirm'),
      Header: () => <DropPreview drop={trip.drop} />,
      actions: [{ label: t('rides.card.sharePoint'), icon: 'send', onPress: share }],
    });
  }

  return (
    cheapest && (
      <IconButton
        icon="send"
        label={t('rides.card.send')}
        onPress={trip.drop.source === 'search' ? share : showPointFirst}
      />
    )
  );
}
