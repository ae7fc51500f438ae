import type { RideCard } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BubbleButton, BubbleCard } from '@shared/components/BubbleCard';
import { useAppNavigation } from '@shared/navigation/routes';

import { fareRangeOf } from '../fares';

interface Props {
  card: RideCard;
  onLongPress?: () => void;
}

export function SharedRide({ card, onLongPress }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const detail = t('rides.card.detail', {
    vehicle: t(`rides.vehicles.${card.vehicle}`),
    fare: fareRangeOf(card),
    minutes: card.trip_min,
  });

  return (
    <BubbleCard
      icon="local-taxi"
      color="accent"
      title={t('rides.card.title', { name: card.drop.name })}
      detail={detail}
    >
      <BubbleButton
        label={t('rides.card.open')}
        onPress={() => navigation.navigate('Rides', { drop: card.drop })}
        onLongPress={onLongPress}
      />
    </BubbleCard>
  );
}
