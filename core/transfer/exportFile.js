// The export file format. docs/plus.md describes it.
import * as v from 'valibot';
import { dateTimeSchema } from '../schemas/fields.js';
import { profileSchema } from '../schemas/profile.js';
import { archivedSessionSchema } from '../schemas/session.js';
import { sunscreenSchema } from '../schemas/sunscreen.js';
import { toIsoString } from '../time.js';
import { createCodedError } from './errors.js';

const FORMAT_NAME = 'noonring-export';
const FORMAT_VERSION = 1;

export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_SUNSCREEN_COUNT = 1000;

function hasOrderedTimes({ startedAt, endedAt, intervals }) {
  return startedAt <= endedAt && intervals.every(({ start, end }) => start <= end);
}

const exportSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  exportedAt: dateTimeSchema,
  profile: v.omit(profileSchema, ['userId']),
  sunscreens: v.array(sunscreenSchema),
  sessions: v.array(
    v.pipe(archivedSessionSchema, v.check(hasOrderedTimes, 'Expected no end to precede its start.')),
  ),
});

/** Returns the text of an export file. It omits the account, the Entitlement, the location and the open session. */
export function serializeExport({ profile: { userId, ...profile }, sunscreens, sessions }, now) {
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt: toIsoString(now),
    profile,
    sunscreens: sunscreens.filter(({ deleted }) => !deleted),
    sessions: sessions.filter(({ state }) => state === 'ended'),
  });
}

/** Throws an error with the code `file_too_large`. Call it before reading the file. */
export function checkImportSize(byteCount) {
  if (byteCount > MAX_IMPORT_MEGABYTES * 1_000_000) {
    throw createCodedError('file_too_large', `byteCount ${byteCount} exceeds ${MAX_IMPORT_MEGABYTES} MB.`);
  }
}

function parseDocument(text) {
  try {
    // trim() also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch (error) {
    throw createCodedError(
      text.includes(`"${FORMAT_NAME}"`) ? 'damaged_file' : 'wrong_format',
      error.message,
    );
  }
}

/**
 * Returns the `{ exportedAt, profile, sunscreens, sessions }` of an export file. Throws an error with the
 * code `empty_file`, `wrong_format`, `newer_format`, `too_many_sunscreens` or `damaged_file`.
 */
export function parseExport(text) {
  if (text.trim() === '') throw createCodedError('empty_file', 'text is empty.');
  const document = parseDocument(text);
  if (document?.format !== FORMAT_NAME)
    throw createCodedError('wrong_format', `format is not ${FORMAT_NAME}.`);
  if (Number.isInteger(document.version) && document.version > FORMAT_VERSION) {
    throw createCodedError('newer_format', `version ${document.version} is above ${FORMAT_VERSION}.`);
  }
  const { success, output, issues } = v.safeParse(exportSchema, document, { abortEarly: true });
  if (!success) throw createCodedError('damaged_file', `${v.getDotPath(issues[0])}: ${issues[0].message}`);
  if (output.sunscreens.length > MAX_IMPORT_SUNSCREEN_COUNT) {
    throw createCodedError(
      'too_many_sunscreens',
      `sunscreens exceeds ${MAX_IMPORT_SUNSCREEN_COUNT} records.`,
    );
  }
  return output;
}
