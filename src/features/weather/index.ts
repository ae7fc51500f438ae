export { HourForecast } from './components/HourForecast';
export { WeatherCard } from './components/WeatherCard';
export { weatherEn } from './locales/en';
export { weatherHi } from './locales/hi';
export { WeatherScreen } from './screens/WeatherScreen';
