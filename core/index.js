// Exports are named one by one, so that the web build evaluates a module only when it is first used.
export { ACTIVITIES, getActivityLabel, isSweatActivity, isWetActivity } from './activities.js';
export { getDistanceKm, roundCoordinates } from './coordinates.js';
export { APPLICATION_LEAD_MIN, APPLICATION_VOLUME_ML, buildDayPlan } from './dayPlan.js';
export {
  formatAge,
  formatCount,
  formatDuration,
  formatTemperature,
  formatTime,
  formatTimeOfDay,
  formatWaterResistance,
  getClockFormat,
  getTemperatureUnit,
  MISSING_VALUE,
} from './format.js';
export { getSessionDate, groupSessionsByDay, mergeSessions } from './insights/history.js';
export { buildMonthlyTrend, buildWeekInsights } from './insights/periods.js';
export { calculateTotals, isSessionScored } from './insights/totals.js';
export { NOTIFICATION_CATEGORIES } from './notifications/categories.js';
export { isInQuietHours } from './notifications/quietHours.js';
export { getReminderBlocker } from './notifications/reminders.js';
export { buildNotificationSchedule, diffNotificationSchedule } from './notifications/schedule.js';
export {
  createAppleState,
  emailSchema,
  getAppleReturnUrl,
  oauthRequestSchema,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
  signInCodeSchema,
  signInResponseSchema,
  storedAccountSchema,
} from './schemas/account.js';
export { entitlementSchema, FREE_ENTITLEMENT } from './schemas/entitlement.js';
export {
  createIntegerSchema,
  createTextSchema,
  dateTimeSchema,
  SKIN_TYPES,
  skinTypeSchema,
  spfInputSchema,
  sunscreenNameSchema,
  timestampSchema,
  uuidSchema,
  WATER_RESISTANCES,
} from './schemas/fields.js';
export {
  PROFILE_DEFAULTS,
  profileSchema,
  timeOfDaySchema,
  UV_ALERT_THRESHOLD_RANGE,
} from './schemas/profile.js';
export { archivedSessionSchema, sessionEventSchema } from './schemas/session.js';
export { citySchema, coordinatesSchema, MAX_UV, snapshotSchema, uvSchema } from './schemas/snapshot.js';
export { sunscreenFormSchema, sunscreenSchema } from './schemas/sunscreen.js';
export { cityQuerySchema, uvQuerySchema } from './schemas/uvQuery.js';
export { buildCommandEvent, GUEST_ID } from './session/commands.js';
export {
  buildAppliedEvent,
  buildUvChangedEvent,
  buildWetEvent,
  getEarliestApplicationTime,
  getRepeatSelection,
} from './session/events.js';
export { getRingDisplay } from './session/ring.js';
export {
  CLOCK_TOLERANCE_MS,
  detectClockRollback,
  getNextEventTimestamp,
  getSessionStatus,
  listEventIdsBefore,
  listSessions,
} from './session/status.js';
export { getNextUpdatedAt, mergeProfiles, selectNewerRecord } from './sync.js';
export { canAddSunscreen, hasFeature, isPlusActive, isRefreshDue, listSunscreens } from './tier.js';
export {
  ceilToStep,
  DAY_MS,
  floorToStep,
  getDayStart,
  getDeviceUtcOffset,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  toIsoString,
} from './time.js';
export { buildTimeline } from './timeline/timeline.js';
export { parseWatchCommands, watchCommandSchema } from './timeline/watchCommands.js';
export { buildWatchContext } from './timeline/watchContext.js';
export {
  BASE_DURATION_MIN,
  calculateDuration,
  explainDuration,
  getExposureLimitMin,
  getMaxDurationMin,
  getUvFactor,
  HIGH_SPF,
  HIGH_SPF_BONUS_MIN,
  MIN_DURATION_MIN,
  SKIN_FACTORS,
  SWEAT_FACTOR,
  UNKNOWN_UV_FACTOR,
  UV_FACTORS,
} from './timer.js';
export { createCodedError } from './transfer/errors.js';
export {
  checkImportSize,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_SUNSCREEN_COUNT,
  parseExport,
  serializeExport,
} from './transfer/exportFile.js';
export { planImport } from './transfer/importPlan.js';
export { getUvBand, roundUv, UV_BANDS } from './uv/bands.js';
export {
  getClockErrorMs,
  getCurrentUv,
  getCurrentWeather,
  getSnapshotAgeMs,
  getTimerUv,
  isSnapshotDistant,
} from './uv/currentConditions.js';
export { getForecastDays } from './uv/forecastDays.js';
export { getReliableUv, getSunOutlook } from './uv/outlook.js';
export { findSeriesMaximum, interpolateSeries, sliceSeries } from './uv/series.js';
