export { investingEn } from './locales/en';
export { investingHi } from './locales/hi';
export { InvestingScreen } from './screens/InvestingScreen';
