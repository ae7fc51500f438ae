import { estimatedProvider } from '../provider';

const STATES = ['Gujarat', 'Maharashtra', 'Rajasthan'];

export const bharatTaxi = estimatedProvider({
  name: 'Bharat Taxi',
  pricing: { bike: 'meter', auto: 'meter', cab: 'meter' },
  operatesIn: area => area.city === 'Delhi' || STATES.some(state => state === area.state),
  linkTo: () => 'https://bharattaxiapp.com',
  androidPackage: 'in.mobility.bharatTaxi',
});
