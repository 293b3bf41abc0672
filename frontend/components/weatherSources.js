/** Keyed by a snapshot's `source`. Both licences require a credit with a link. */
export const WEATHER_SOURCES = {
  'open-meteo': { label: 'Weather data by Open-Meteo.com', url: 'https://open-meteo.com/' },
  'met-norway': { label: 'Weather data from MET Norway', url: 'https://api.met.no/' },
};
