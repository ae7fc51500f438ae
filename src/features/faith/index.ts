export { faithEn } from './locales/en';
export { FaithScreen } from './screens/FaithScreen';
