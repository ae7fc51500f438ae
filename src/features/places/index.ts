export { MyLocationRow } from './components/MyLocationRow';
export { PinnedMap } from './components/PinnedMap';
export { PlacePicker } from './components/PlacePicker';
export { placesEn } from './locales/en';
export { placesHi } from './locales/hi';
export { pickedPlaceSchema, type PickedPlace } from './pickedPlace';
export { useLocateMe, usePlaceAt } from './hooks/usePlaces';
