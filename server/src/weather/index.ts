export { type Cities, type City, loadCities, type Place } from './cities';
export { seasonOf, TEMPERATE_LATITUDE, usualHighC } from './climate';
export { createForecaster, type Forecaster, isWet } from './forecast';
