export { IncomingShares } from './components/IncomingShares';
export { sharingEn } from './locales/en';
export { sharingHi } from './locales/hi';
export { ShareScreen } from './screens/ShareScreen';
