export { investingEn } from './locales/en';
export { InvestingScreen } from './screens/InvestingScreen';
