export { useFestivalRow } from './hooks/useFestivalRow';
export { faithEn } from './locales/en';
export { faithHi } from './locales/hi';
export { FaithScreen } from './screens/FaithScreen';
