export { RingRow } from './components/RingRow';
export { updatesEn } from './locales/en';
export { updatesHi } from './locales/hi';
export { NewUpdateScreen } from './screens/NewUpdateScreen';
export { UpdateScreen } from './screens/UpdateScreen';
