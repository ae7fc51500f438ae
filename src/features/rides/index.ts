export { rideCard } from './card';
export { ridesEn } from './locales/en';
export { ridesHi } from './locales/hi';
export { RidesScreen } from './screens/RidesScreen';
