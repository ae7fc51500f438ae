export { MomentCard } from './components/MomentCard';
export { momentsEn } from './locales/en';
export { MomentsScreen } from './screens/MomentsScreen';
export { NewMomentScreen } from './screens/NewMomentScreen';
