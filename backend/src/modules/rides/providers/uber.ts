import { estimatedProvider } from '../provider';

export const uber = estimatedProvider({
  name: 'Uber',
  pricing: { bike: 'surge', auto: 'surge', cab: 'surge' },
  operatesIn: () => true,
  linkTo: ({ pickup, drop }) =>
    'https://m.uber.com/ul/?action=setPickup' +
    `&pickup[latitude]=${pickup.lat}&pickup[longitude]=${pickup.lng}` +
    `&dropoff[latitude]=${drop.lat}&dropoff[longitude]=${drop.lng}` +
    `&dropoff[nickname]=${encodeURIComponent(drop.name || 'Drop')}`,
});
