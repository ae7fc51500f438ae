export { RingRow } from './components/RingRow';
export { updatesEn } from './locales/en';
export { updatesHi } from './locales/hi';
export { UpdateScreen } from './screens/UpdateScreen';
