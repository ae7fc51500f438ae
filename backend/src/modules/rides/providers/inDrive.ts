import { isInCity, LARGE_CITIES } from '../areas';
import { estimatedProvider } from '../provider';

export const inDrive = estimatedProvider({
  name: 'inDrive',
  pricing: { cab: 'bid' },
  operatesIn: area => isInCity(area, LARGE_CITIES),
  linkTo: () => 'https://indrive.com',
  androidPackage: 'sinet.startup.inDriver',
});
