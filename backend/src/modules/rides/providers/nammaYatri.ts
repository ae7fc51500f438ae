import { isInCity } from '../areas';
import { estimatedProvider } from '../provider';

export const nammaYatri = estimatedProvider({
  name: 'Namma Yatri',
  pricing: { auto: 'meter', cab: 'meter' },
  operatesIn: area => isInCity(area, ['Bengaluru', 'Chennai', 'Mysuru']),
  linkTo: () => 'https://nammayatri.in',
  androidPackage: 'in.juspay.nammayatri',
});
