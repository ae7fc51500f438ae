export { placeCard } from './card';
