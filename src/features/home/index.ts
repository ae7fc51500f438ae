export { homeEn } from './locales/en';
export { HomeScreen } from './screens/HomeScreen';
