export { rideCard } from './card';
export { createRideEngine } from './engine/rideEngine';
export { ridesEn } from './locales/en';
export { ridesHi } from './locales/hi';
export { RidesScreen } from './screens/RidesScreen';
