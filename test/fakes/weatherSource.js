import { WeatherSourceError } from '../../backend/app/services/weather/sourceError.js';
import { sampleForecast } from '../../dev/backend/syntheticWeather.js';

/**
 * Returns a weather source for `startBackend`. Each of `uv`, `cloudCover` and `tempC` is a number, null
 * or a function of the time, sampled at full hours. `update` takes effect on the next `GET /uv`.
 */
export function createFakeWeatherSource({ name = 'fake', isClearSky = false, ...initialState } = {}) {
  const state = { uv: 7, cloudCover: 20, tempC: 24, isFailing: false, ...initialState };
  const listeners = [];
  const requests = [];
  const getValue = (key, time) => (typeof state[key] === 'function' ? state[key](time) : state[key]);

  return {
    name,
    isClearSky,
    requests,
    async fetchForecast(coordinates, { now }) {
      requests.push(coordinates);
      if (state.isFailing) throw new WeatherSourceError('fake_failure');
      return sampleForecast(
        (time) => ({
          uv: getValue('uv', time),
          cloudCover: getValue('cloudCover', time),
          tempC: getValue('tempC', time),
        }),
        now,
      );
    },
    update(changes) {
      Object.assign(state, changes);
      listeners.forEach((listener) => listener());
    },
    onUpdate: (listener) => listeners.push(listener),
  };
}
