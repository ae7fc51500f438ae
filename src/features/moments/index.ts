export { MomentCard } from './components/MomentCard';
export { momentsEn } from './locales/en';
export { momentsHi } from './locales/hi';
export { MomentScreen } from './screens/MomentScreen';
export { MomentsScreen } from './screens/MomentsScreen';
export { NewMomentScreen } from './screens/NewMomentScreen';
