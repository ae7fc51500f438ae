import { isInCity, METROS } from '../areas';
import { estimatedProvider } from '../provider';

export const meru = estimatedProvider({
  name: 'Meru',
  pricing: { cab: 'fixed' },
  operatesIn: area => isInCity(area, METROS),
  linkTo: () => 'https://www.meru.in',
  androidPackage: 'com.winit.merucab',
});
