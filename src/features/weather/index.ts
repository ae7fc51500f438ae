export { WeatherCard } from './components/WeatherCard';
export { weatherEn } from './locales/en';
export { WeatherScreen } from './screens/WeatherScreen';
