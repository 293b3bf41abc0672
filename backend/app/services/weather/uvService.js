import { roundCoordinates } from '@noonring/core';
import { LRUCache } from 'lru-cache';
import { createForecastCache } from './forecastCache.js';
import { createSnapshotTemplate, getPeriod, renderSnapshot } from './snapshot.js';

// A template is larger than its forecast and needs no upstream call, so only the busiest cells keep one.
const MAX_TEMPLATE_COUNT = 500;

export function createUvService({ weatherSources, citySearch, locations, clock, logger }) {
  const forecastCache = createForecastCache({ weatherSources, clock, logger });
  const templatesByCell = new LRUCache({ max: MAX_TEMPLATE_COUNT });

  function getTemplate(cell, timeZone, now) {
    const period = getPeriod(now);
    let template = templatesByCell.get(cell);
    if (template?.periodStart !== period.start || template.timeZone !== timeZone) {
      template = createSnapshotTemplate({ ...cell, timeZone, period });
      templatesByCell.set(cell, template);
    }
    return template;
  }

  /** `location` is `{ name, timeZone }` or a promise of it that never rejects. */
  async function getSnapshotJson(coordinates, location) {
    const now = clock.getNow();
    const cell = await forecastCache.getCell(coordinates, now);
    const { name, timeZone } = await location;
    return renderSnapshot(getTemplate(cell, timeZone, now), coordinates, name, now);
  }

  return {
    getSnapshotJsonByCoordinates(exactCoordinates) {
      const coordinates = roundCoordinates(exactCoordinates);
      return getSnapshotJson(coordinates, locations.describeLocation(coordinates));
    },
    async getSnapshotJsonByCity(text) {
      const city = await citySearch.findCity(text);
      return getSnapshotJson(roundCoordinates(city), city);
    },
  };
}
