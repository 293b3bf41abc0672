import * as v from 'valibot';
import {
  activitySchema,
  booleanSchema,
  dateTimeSchema,
  spfInputSchema,
  spfSchema,
  sunscreenNameSchema,
  uuidSchema,
  waterResistanceSchema,
} from './fields.js';

/** The editor's fields, with `spf` as typed text. */
export const sunscreenFormSchema = v.object({
  name: sunscreenNameSchema,
  spf: spfInputSchema,
  waterResistance: waterResistanceSchema,
  defaultActivity: activitySchema,
});

export const sunscreenSchema = v.object({
  id: uuidSchema,
  ...sunscreenFormSchema.entries,
  spf: spfSchema,
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
  deleted: booleanSchema,
});
