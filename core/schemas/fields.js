import * as v from 'valibot';
import { ACTIVITIES } from '../activities.js';
import { toIsoString } from '../time.js';

export const SKIN_TYPES = [1, 2, 3, 4, 5, 6];
export const WATER_RESISTANCES = [0, 40, 80];

const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);
const SPF_MESSAGE = 'Enter an SPF as a whole number from 15 to 100.';
const DATE_TIME_MESSAGE = 'Expected an ISO 8601 date and time with a UTC offset, from 1970 to 9998.';
// Control characters, line separators and unpaired surrogates.
const FORBIDDEN_CHARACTERS = /[\p{Cc}\p{Cs}\u2028\u2029]/u;

/** Returns a schema for one line of text, trimmed and NFC-normalized, of 1 to `maxLength` code points. */
export function createTextSchema(maxLength, emptyMessage) {
  return v.pipe(
    v.string(emptyMessage),
    v.trim(),
    v.normalize('NFC'),
    v.nonEmpty(emptyMessage),
    v.check((text) => [...text].length <= maxLength, `Use ${maxLength} characters or fewer.`),
    v.check(
      (text) => !FORBIDDEN_CHARACTERS.test(text),
      'Remove line breaks, tabs and other control characters.',
    ),
  );
}

export function createIntegerSchema(min, max, message = `Expected a whole number from ${min} to ${max}.`) {
  return v.pipe(v.number(message), v.integer(message), v.minValue(min, message), v.maxValue(max, message));
}

function isValidDateTime(text) {
  const timestamp = Date.parse(text);
  const date = text.slice(0, 10);
  // Date.parse rolls 30 February over into March, so the date part is compared after a round trip.
  return timestamp >= 0 && timestamp < MAX_TIMESTAMP && new Date(date).toJSON()?.startsWith(date) === true;
}

/** An ISO 8601 instant. The output is in UTC with milliseconds, so outputs sort as strings. */
export const dateTimeSchema = v.pipe(
  v.string(DATE_TIME_MESSAGE),
  v.isoTimestamp(DATE_TIME_MESSAGE),
  v.check(isValidDateTime, DATE_TIME_MESSAGE),
  v.transform(toIsoString),
);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = createIntegerSchema(0, MAX_TIMESTAMP);
export const utcOffsetSchema = createIntegerSchema(-12 * 60, 14 * 60);
export const uuidSchema = v.pipe(v.string('Expected a UUID.'), v.uuid('Expected a UUID.'), v.toLowerCase());
export const booleanSchema = v.boolean('Expected true or false.');
export const spfSchema = createIntegerSchema(15, 100, SPF_MESSAGE);
export const skinTypeSchema = v.picklist(SKIN_TYPES, 'Choose a skin type from 1 to 6.');
export const activitySchema = v.picklist(ACTIVITIES, `Choose one of ${ACTIVITIES.join(', ')}.`);
export const waterResistanceSchema = v.picklist(WATER_RESISTANCES, 'Choose 0, 40 or 80 minutes.');
export const sunscreenNameSchema = createTextSchema(40, 'Enter a name.');

/** An SPF as typed or copied from a label: " 30 ", "50+", "SPF 50" and full-width digits are accepted. */
export const spfInputSchema = v.pipe(
  v.string(),
  v.normalize('NFKC'),
  v.transform((text) => Number(/^\s*(?:spf)?\s*(\d+)\s*\+?\s*$/i.exec(text)?.[1])),
  spfSchema,
);
