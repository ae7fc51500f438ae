import type { RideCard } from '@tapri/contract';

import type { CardKind } from '@shared/cards/cardKind';

import { SharedRide } from './components/SharedRide';

const en = {
  sent: 'Sent a ride',
  summary: 'Ride to {{name}}',
  shareNote: 'The card shows the drop, the fare and the trip time. It leaves out your pickup.',
};

const hi: typeof en = {
  sent: 'राइड भेजी',
  summary: '{{name}} तक की राइड',
  shareNote: 'कार्ड में ड्रॉप, किराया और सफ़र का समय दिखेगा। आपका पिकअप नहीं दिखेगा।',
};

export const rideCard: CardKind<RideCard, typeof en> = {
  words: { en, hi },
  Bubble: SharedRide,
  summarise: (card, t) => ({
    text: t('cards.ride.summary', { name: card.drop.name }),
    icon: 'local-taxi',
  }),
  shareNote: t => t('cards.ride.shareNote'),
};
