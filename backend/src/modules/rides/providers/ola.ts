import { estimatedProvider } from '../provider';

export const ola = estimatedProvider({
  name: 'Ola',
  pricing: { bike: 'surge', auto: 'surge', cab: 'surge' },
  operatesIn: () => true,
  linkTo: ({ pickup, drop }) =>
    `https://book.olacabs.com/?lat=${pickup.lat}&lng=${pickup.lng}` +
    `&drop_lat=${drop.lat}&drop_lng=${drop.lng}`,
});
