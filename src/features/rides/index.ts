export { SharedRide } from './components/SharedRide';
export { ridesEn } from './locales/en';
export { RidesScreen } from './screens/RidesScreen';
