import { estimatedProvider } from '../provider';

export const rapido = estimatedProvider({
  name: 'Rapido',
  pricing: { bike: 'surge', auto: 'surge', cab: 'surge' },
  operatesIn: () => true,
  linkTo: () => 'https://rapido.bike',
  androidPackage: 'com.rapido.passenger',
});
