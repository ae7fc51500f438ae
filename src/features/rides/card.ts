import type { RideCard } from '@tapri/contract';

import type { CardKind } from '@shared/cards/cardKind';

import { SharedRide } from './components/SharedRide';
import { coordinatesOf } from './trip';

const en = {
  sent: 'Sent a ride',
  summary: 'Ride to {{name}}',
  shareNote:
    'The card shares this exact point: {{name}} ({{point}}). It shows the fare and the trip time, and leaves out your pickup.',
};

const hi: typeof en = {
  sent: 'राइड भेजी',
  summary: '{{name}} तक की राइड',
  shareNote:
    'कार्ड में ठीक यह जगह जाएगी: {{name}} ({{point}})। किराया और सफ़र का समय दिखेगा। आपका पिकअप नहीं दिखेगा।',
};

export const rideCard: CardKind<RideCard, typeof en> = {
  words: { en, hi },
  Bubble: SharedRide,
  summarise: (card, t) => ({
    text: t('cards.ride.summary', { name: card.drop.name }),
    icon: 'local-taxi',
  }),
  shareNote: (t, { drop }) =>
    t('cards.ride.shareNote', { name: drop.name, point: coordinatesOf(drop) }),
};
