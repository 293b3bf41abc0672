import {
  DAY_MS,
  formatTemperature,
  formatTime,
  getClockFormat,
  getCurrentWeather,
  getDeviceUtcOffset,
  getForecastDays,
  getTemperatureUnit,
  HOUR_MS,
  MISSING_VALUE,
} from '@noonring/core';
import { Text } from '../../components/Text';
import { TileGrid } from '../../components/TileGrid';
import { useAppState, useDerivedState } from '../../stores/hooks';

const POLAR_NOTES = { day: 'Midnight sun', night: 'Polar night' };

function describePeakHours(day, clockFormat) {
  if (!day?.hasForecast) return MISSING_VALUE;
  if (!day.peakHours) return 'UV stays low';
  if (day.peakHours.end - day.peakHours.start === DAY_MS) return 'All day';
  return [day.peakHours.start, day.peakHours.end]
    .map((time) => formatTime(time, clockFormat, day.utcOffsetMinutes))
    .join('–')
    .replaceAll('\u00a0', '');
}

function describeSunset(day, clockFormat) {
  if (day?.polarState) return { value: 'No sunset', note: POLAR_NOTES[day.polarState] };
  return { value: day?.sunset ? formatTime(day.sunset, clockFormat, day.utcOffsetMinutes) : MISSING_VALUE };
}

function selectTiles(state) {
  const clockFormat = getClockFormat(state);
  const days = getForecastDays(state.snapshot, state.now);
  const day = days?.[days.leadingDay];
  const note = days?.leadingDay === 'tomorrow' ? 'Tomorrow' : undefined;
  const { cloudCover, tempC } = getCurrentWeather(state.snapshot, state.now);
  return [
    { icon: 'sunny-outline', label: 'Peak UV hours', value: describePeakHours(day, clockFormat), note },
    {
      icon: 'cloud-outline',
      label: 'Cloud cover',
      value: cloudCover === null ? MISSING_VALUE : `${Math.round(cloudCover)}%`,
    },
    {
      icon: 'thermometer-outline',
      label: 'Temperature',
      value: formatTemperature(tempC, getTemperatureUnit(state)),
    },
    { icon: 'partly-sunny-outline', label: 'Sunset', note, ...describeSunset(day, clockFormat) },
  ];
}

/** Compares offsets at the location's noon, which is when the snapshot's offset applies. */
function selectTimeZoneNote({ snapshot, now }) {
  const today = getForecastDays(snapshot, now)?.today;
  if (!today?.hasForecast || today.utcOffsetMinutes === getDeviceUtcOffset(today.start + 12 * HOUR_MS))
    return null;
  return `UV hours and sunset are in ${snapshot.locationName ?? 'local'} time.`;
}

export function ConditionsPanel() {
  const tiles = useDerivedState(selectTiles);
  const timeZoneNote = useAppState(selectTimeZoneNote);
  return (
    <>
      <TileGrid tiles={tiles} />
      {timeZoneNote && (
        <Text variant="caption" tone="textSecondary" align="center">
          {timeZoneNote}
        </Text>
      )}
    </>
  );
}
