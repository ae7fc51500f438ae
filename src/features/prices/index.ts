export { pricesEn } from './locales/en';
export { PricesScreen } from './screens/PricesScreen';
