export { RingRow } from './components/RingRow';
export { updatesEn } from './locales/en';
export { UpdateScreen } from './screens/UpdateScreen';
