import * as v from 'valibot';
import { booleanSchema, createIntegerSchema, dateTimeSchema, skinTypeSchema, spfSchema } from './fields.js';

const TIME_OF_DAY_MESSAGE = 'Enter a time from 00:00 to 23:59.';

export const timeOfDaySchema = v.pipe(
  v.string(TIME_OF_DAY_MESSAGE),
  v.regex(/^([01]\d|2[0-3]):[0-5]\d$/, TIME_OF_DAY_MESSAGE),
);

export const UV_ALERT_THRESHOLD_RANGE = { min: 1, max: 11 };

export const profileSchema = v.object({
  userId: v.nullish(v.string('Expected a string or null.'), null),
  skinType: skinTypeSchema,
  everydaySpf: spfSchema,
  quietStart: timeOfDaySchema,
  quietEnd: timeOfDaySchema,
  uvAlertThreshold: createIntegerSchema(UV_ALERT_THRESHOLD_RANGE.min, UV_ALERT_THRESHOLD_RANGE.max),
  remindersOn: booleanSchema,
  uvAlertsOn: booleanSchema,
  onboardedAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
});

export const PROFILE_DEFAULTS = {
  everydaySpf: 30,
  quietStart: '21:00',
  quietEnd: '07:00',
  uvAlertThreshold: 6,
  remindersOn: true,
  uvAlertsOn: true,
};
