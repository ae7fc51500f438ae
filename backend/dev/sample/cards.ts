import { PAISE_PER_RUPEE, splitEvenly, type Card } from '@tapri/contract';

/** Makes a card, given the chat's members with the sender first. */
export type SampleCard = (memberIds: string[]) => Card;

export const rideToChurchStreet: SampleCard = () => ({
  kind: 'ride',
  drop: { name: 'Church Street', lat: 12.975, lng: 77.604 },
  vehicle: 'auto',
  fare_min: 110,
  fare_max: 130,
  trip_min: 22,
});

export const backpackPrice: SampleCard = () => ({
  kind: 'price',
  title: 'Laptop backpack, 30 L',
  store: 'Amazon',
  price_inr: 899,
  checked_at: new Date().toISOString(),
});

/** No bank has this handle, so the Pay button can send nobody real money. */
export const printoutsSplit: SampleCard = memberIds => ({
  kind: 'split',
  title: 'Record printouts',
  upi_id: 'kabir@example.invalid',
  shares: splitEvenly(250 * PAISE_PER_RUPEE, memberIds),
});
