import { estimatedProvider } from '../provider';

export const yatriSathi = estimatedProvider({
  name: 'Yatri Sathi',
  pricing: { cab: 'meter' },
  operatesIn: area => area.city === 'Kolkata',
  linkTo: () => 'https://yatrisathi.in',
  androidPackage: 'in.juspay.jatrisaathi',
});
