import type { PlaceCard } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardProps } from '@shared/cards/cardKind';
import { BubbleButton, BubbleCard } from '@shared/components/BubbleCard';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/useDevice';
import { useAppNavigation } from '@shared/navigation/routes';
import { formatPoint } from '@shared/utils/points';

// Either kind of phone opens this in the Maps app, or in the browser without it.
const MAP_SEARCH = 'https://www.google.com/maps/search/?api=1&query=';

export function SharedPlace({ card, onLongPress }: CardProps<PlaceCard>): ReactNode {
  const { name, lat, lng } = card;
  const { t } = useTranslation();
  const { links } = useDevice();
  const navigation = useAppNavigation();
  const toast = useToast();

  return (
    <BubbleCard icon="place" color="pink" title={name} detail={formatPoint(card)}>
      <BubbleButton
        label={t('cards.place.map')}
        onPress={() => void links.open(`${MAP_SEARCH}${lat}%2C${lng}`).catch(toast.showError)}
        onLongPress={onLongPress}
      />
      <BubbleButton
        label={t('cards.place.rides')}
        onPress={() => navigation.navigate('Rides', { drop: { name, lat, lng } })}
        onLongPress={onLongPress}
      />
    </BubbleCard>
  );
}
