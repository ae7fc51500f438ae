import { isInCity, LARGE_CITIES } from '../areas';
import { estimatedProvider } from '../provider';

export const quickRide = estimatedProvider({
  name: 'Quick Ride',
  pricing: { pool: 'shared', cab: 'fixed' },
  operatesIn: area => isInCity(area, LARGE_CITIES),
  linkTo: () => 'https://quickride.in',
  androidPackage: 'com.disha.quickride',
});
