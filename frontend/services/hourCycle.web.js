// expo-localization reports null in browsers, because Intl resolves an hour cycle only when `hour` is requested.
export function uses12HourClock() {
  return new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;
}
