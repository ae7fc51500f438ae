export { SharedPrice } from './components/SharedPrice';
export { pricesEn } from './locales/en';
export { PricesScreen } from './screens/PricesScreen';
