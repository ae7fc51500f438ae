export { TodayList } from './components/TodayList';
export { homeEn } from './locales/en';
export { homeHi } from './locales/hi';
export { HomeScreen } from './screens/HomeScreen';
