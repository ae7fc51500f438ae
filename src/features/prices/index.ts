export { priceCard } from './card';
export { pricesEn } from './locales/en';
export { pricesHi } from './locales/hi';
export { PricesScreen } from './screens/PricesScreen';
